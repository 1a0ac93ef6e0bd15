import type {
  ActionPoint,
  Decision,
  MinutesContent,
} from '../../../../../contracts/pocket/minutes/models';

/** Changed and added items by id. Null marks a removed one. */
type ItemEdits<Item> = Record<string, Item | null>;

/** Unsaved changes. They are stored separately from the minutes, so that they still apply after Retry. */
export interface MinutesEdits {
  title?: string;
  summary?: string;
  decisions: ItemEdits<Decision>;
  actions: ItemEdits<ActionPoint>;
}

export const NO_EDITS: MinutesEdits = { decisions: {}, actions: {} };

export function hasEdits(edits: MinutesEdits): boolean {
  return edits !== NO_EDITS;
}

function applyItemEdits<Item extends Decision>(items: Item[], edits: ItemEdits<Item>): Item[] {
  const itemsById = { ...Object.fromEntries(items.map(item => [item.id, item])), ...edits };
  return Object.values(itemsById).filter(item => item !== null);
}

export function applyEdits(content: MinutesContent, edits: MinutesEdits): MinutesContent {
  return {
    title: edits.title ?? content.title,
    summary: edits.summary ?? content.summary,
    decisions: applyItemEdits(content.decisions, edits.decisions),
    actions: applyItemEdits(content.actions, edits.actions),
  };
}
