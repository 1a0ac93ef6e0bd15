import type { TeamChannel } from '../../../../contracts/team/models';
import type { Loadable } from '../../../hooks/data/loadable';
import { useLiveDocument, useLiveQuery } from '../../../hooks/data/useLiveQuery';
import { getDirectChannelsSource, getShopChannelSource } from '../../../services/backend/team';
import { useSession } from '../../../shared/context/SessionContext';

/** Streams the summary of each of the user's channels that has a message. */
export function useTeamChannels(): Loadable<TeamChannel[]> {
  const { business, user } = useSession();
  const shop = useLiveDocument(getShopChannelSource(business.id));
  const direct = useLiveQuery(getDirectChannelsSource(business.id, user.id));
  const isLoaded = shop.data !== undefined && direct.data !== undefined;
  return {
    ...direct,
    error: shop.error ?? direct.error,
    data: isLoaded ? [...(shop.data ? [shop.data] : []), ...(direct.data ?? [])] : undefined,
  };
}
