import { useState } from 'react';
import { AppError } from '../../../../../contracts/errors';
import type { Minutes } from '../../../../../contracts/pocket/minutes/models';
import { useAudioPlayback } from '../../../../hooks/useAudioPlayback';
import { useServices } from '../../../../shared/context/ServicesContext';
import { selectIsOnline } from '../../../../shared/redux/connectionSlice';
import { useAppSelector } from '../../../../shared/redux/hooks';

/** Playback starts this long before `positionMs`, so that the first word is not clipped. */
const LEAD_IN_MS = 700;

export interface MeetingPlayback {
  /** `originMs` is the argument of playFrom. Both times are positions in the meeting. */
  playback?: { originMs: number; positionMs: number; isLoading: boolean };
  playFrom(positionMs: number): void;
  stop(): void;
}

/** Plays a meeting from any position, continuing from each file to the next. */
export function useMeetingPlayback({ id: minutesId, segments }: Minutes): MeetingPlayback {
  const { backend } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const { playback, play, stop } = useAudioPlayback();
  const [current, setCurrent] = useState({ originMs: 0, segmentStartMs: 0 });

  function playSegment(segmentIndex: number, originMs: number): void {
    const segment = segments[segmentIndex];
    if (!segment) {
      return;
    }
    setCurrent({ originMs, segmentStartMs: segment.startMs });
    void play({
      key: minutesId,
      startPositionMs: Math.max(0, originMs - segment.startMs - LEAD_IN_MS),
      async getSource() {
        if (!isOnline) {
          throw new AppError({ code: 'offline' });
        }
        return (await backend.callAction('getSegmentUrl', { minutesId, segmentIndex })).url;
      },
      onFinish: () => playSegment(segmentIndex + 1, originMs),
    });
  }

  return {
    playback: playback && {
      originMs: current.originMs,
      positionMs: current.segmentStartMs + playback.positionMs,
      isLoading: playback.status === 'loading',
    },
    playFrom: positionMs =>
      playSegment(segments.filter(segment => segment.startMs <= positionMs).length - 1, positionMs),
    stop,
  };
}
