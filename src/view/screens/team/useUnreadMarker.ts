import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { TeamMessage } from '../../../../contracts/team/models';
import type { PagedLoadable } from '../../../hooks/data/useLiveQuery';
import { useSession } from '../../../shared/context/SessionContext';
import { selectIsForeground, selectIsOnline } from '../../../shared/redux/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { channelRead } from '../../../shared/redux/team/readMarkersSlice';
import { findFirstUnreadId, type UnreadRange } from './threadItems';
import { useReadMarkers } from './useReadMarkers';

interface UnreadMarker {
  /** True once the thread is known to have been unread when it was opened. */
  wasUnread: boolean;
  firstUnreadId: string | undefined;
}

/** Marks the thread read while it is on screen, and remembers where its unread messages began. */
export function useUnreadMarker(
  channelId: string,
  { data: messages, hasMore, isFromServer }: PagedLoadable<TeamMessage>,
): UnreadMarker {
  const dispatch = useAppDispatch();
  const userId = useSession().user.id;
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const isOnline = useAppSelector(selectIsOnline);
  const readMarkers = useReadMarkers();
  const [unreadRange, setUnreadRange] = useState<UnreadRange>();
  const readUntilMs = readMarkers?.[channelId] ?? 0;
  const newestAtMs = messages?.[0]?.sentAt ?? 0;

  // Online, the mirror's page is about to be replaced by one with the messages that are new.
  if (!unreadRange && readMarkers && messages && (isFromServer || !isOnline)) {
    setUnreadRange({ afterMs: readUntilMs, untilMs: newestAtMs });
  }

  const isReading = unreadRange !== undefined && isFocused && isForeground;
  useEffect(() => {
    if (isReading && newestAtMs > readUntilMs) {
      dispatch(channelRead({ id: channelId, readUntilMs: newestAtMs }));
    }
  }, [channelId, dispatch, isReading, newestAtMs, readUntilMs]);

  return {
    wasUnread: unreadRange !== undefined && unreadRange.untilMs > unreadRange.afterMs,
    firstUnreadId:
      messages && unreadRange && findFirstUnreadId(messages, hasMore, userId, unreadRange),
  };
}
