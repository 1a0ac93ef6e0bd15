export const SHOP_CHANNEL_ID = 'shop';
export const SHOP_CHANNEL_NAME = 'Whole shop';

/** No user id contains the separator. */
const SEPARATOR = '.';

/** The result is the same for either order of the arguments, so a direct chat cannot exist twice. */
export function getDirectChannelId(firstUserId: string, secondUserId: string): string {
  return [firstUserId, secondUserId].sort().join(SEPARATOR);
}

/** Returns the two user ids of a direct channel, or none for any other `channelId`. */
export function getDirectMemberIds(channelId: string): string[] {
  const [firstId, secondId, ...extraParts] = channelId.split(SEPARATOR);
  return firstId && secondId && firstId < secondId && extraParts.length === 0
    ? [firstId, secondId]
    : [];
}

/** Returns the other member's id, or undefined unless `channelId` is a direct channel of `userId`. */
export function getColleagueId(channelId: string, userId: string): string | undefined {
  const memberIds = getDirectMemberIds(channelId);
  return memberIds.includes(userId) ? memberIds.find(id => id !== userId) : undefined;
}

export function canAccessChannel(channelId: string, userId: string): boolean {
  return channelId === SHOP_CHANNEL_ID || getColleagueId(channelId, userId) !== undefined;
}
