import { useSession } from '../../../shared/context/SessionContext';
import { countUnreadMessages } from './chatList';
import { useReadMarkers } from './useReadMarkers';
import { useTeamChannels } from './useTeamChannels';

export function useUnreadMessageCount(): number {
  const { user } = useSession();
  const readMarkers = useReadMarkers();
  return (useTeamChannels().data ?? []).reduce(
    (count, channel) => count + countUnreadMessages(channel, user.id, readMarkers),
    0,
  );
}
