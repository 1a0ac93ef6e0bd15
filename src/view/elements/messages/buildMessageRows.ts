export interface MessageRow<Item> {
  key: string;
  item: Item;
  /** Set on the first item of each day. */
  dayLabel?: string;
}

export interface MessageRowSource<Item> {
  /** Oldest first. */
  items: readonly Item[];
  getKey: (item: Item) => string;
  getTimeMs: (item: Item) => number;
  /** Items whose times format to the same label belong to the same day. */
  formatDay: (timeMs: number) => string;
}

export function buildMessageRows<Item>({
  items,
  getKey,
  getTimeMs,
  formatDay,
}: MessageRowSource<Item>): MessageRow<Item>[] {
  const dayLabels = items.map(item => formatDay(getTimeMs(item)));
  return items.map((item, index) => ({
    key: getKey(item),
    item,
    dayLabel: dayLabels[index] === dayLabels[index - 1] ? undefined : dayLabels[index],
  }));
}
