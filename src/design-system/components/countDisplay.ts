/** A query for a count needs a limit of only MAX_DISPLAYED_COUNT + 1. */
export const MAX_DISPLAYED_COUNT = 99;

/** Returns "99+" for a count above MAX_DISPLAYED_COUNT. */
export function formatCappedCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}
