import { sumDurationsMs, type Minutes } from '../../../../../contracts/pocket/minutes/models';
import type { BadgeProps } from '../../../../design-system';
import { usePagedQuery, type PagedLoadable } from '../../../../hooks/data/useLiveQuery';
import { getMinutesListSource } from '../../../../services/backend/minutes';
import { useSession } from '../../../../shared/context/SessionContext';
import { useAppSelector } from '../../../../shared/redux/hooks';
import {
  selectLocalMeetings,
  type LocalMeeting,
} from '../../../../shared/redux/pocket/minutes/meetingsSlice';
import { formatCount } from '../../../../shared/utils/formatText';
import { formatMeetingLength } from './labels';

export interface MinutesListItem {
  id: string;
  title: string;
  subtitle: string;
  timeMs: number;
  badge: BadgeProps;
  /** True for the meeting that is being recorded. */
  isActive: boolean;
}

const STATE_BADGES: Record<Minutes['state'], BadgeProps> = {
  processing: { label: 'Writing up', tone: 'ai' },
  ready: { label: 'To check', tone: 'warning' },
  failed: { label: 'Needs a look', tone: 'error' },
  saved: { label: 'Saved', tone: 'neutral' },
};

const STATUS_BADGES: Record<LocalMeeting['status'], BadgeProps> = {
  recording: { label: 'Recording', tone: 'error' },
  paused: { label: 'Paused', tone: 'warning' },
  stopping: { label: 'Uploading', tone: 'info' },
  stopped: { label: 'Uploading', tone: 'info' },
};

function convertMinutes(minutes: Minutes): MinutesListItem {
  const { id, title, startedAt, durationMs, actions, state } = minutes;
  const length = formatMeetingLength(durationMs);
  return {
    id,
    title,
    subtitle:
      actions.length > 0 ? `${length} · ${formatCount(actions.length, 'action point')}` : length,
    timeMs: startedAt,
    badge: STATE_BADGES[state],
    isActive: false,
  };
}

function convertLocalMeeting(meeting: LocalMeeting): MinutesListItem {
  const { id, title, startedAtMs, segments, status, uploadError } = meeting;
  const length = formatMeetingLength(sumDurationsMs(segments));
  return {
    id,
    title,
    subtitle: status === 'recording' ? 'Tap to pause or stop' : `${length} · on this phone`,
    timeMs: startedAtMs,
    badge: uploadError ? { label: 'Not uploaded', tone: 'error' } : STATUS_BADGES[status],
    isActive: status !== 'stopped',
  };
}

/** Returns the user's minutes and the meetings that are still on this phone, newest first. */
export function useMinutesListItems(): PagedLoadable<MinutesListItem> {
  const { business, user } = useSession();
  const query = usePagedQuery(getMinutesListSource(business.id, user.id));
  const localMeetings = useAppSelector(selectLocalMeetings);
  const serverItems = (query.data ?? [])
    .filter(minutes => !localMeetings.some(meeting => meeting.id === minutes.id))
    .map(convertMinutes);
  const items = [...localMeetings.map(convertLocalMeeting), ...serverItems].sort(
    (first, second) => second.timeMs - first.timeMs,
  );
  return { ...query, data: query.data || items.length > 0 ? items : undefined };
}
