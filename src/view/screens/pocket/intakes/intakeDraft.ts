import type { ErrorDetails } from '../../../../../contracts/errors';
import type { PagePhoto } from '../../../../../contracts/pocket/fields';
import {
  MAX_INTAKE_LINE_COUNT,
  type ScannedLine,
  type ScannedPage,
} from '../../../../../contracts/pocket/models';
import type { Drafts } from '../../../../shared/redux/draftsSlice';
import { getUserDirectory } from '../../../../shared/storage/keys';

const DRAFT_KEY_PREFIX = 'intake/';

export interface DraftPage extends PagePhoto {
  id: string;
  relativePath: string;
  status: 'pending' | 'done' | 'failed';
  /** Set if `status` is `failed`. */
  error?: ErrorDetails;
  totalMinor?: number;
}

export interface DraftLine extends ScannedLine {
  id: string;
  /** Absent for a line that the user added. */
  pageId?: string;
  /** The user's decision for a line that has no `match`. */
  resolution?: 'create' | 'skip';
}

/** A scan under review. Its `id` becomes the intake's, which makes posting idempotent. */
export interface IntakeDraft {
  id: string;
  createdAtMs: number;
  supplierName: string;
  pages: DraftPage[];
  lines: DraftLine[];
}

export function getDraftKey(intakeId: string): string {
  return DRAFT_KEY_PREFIX + intakeId;
}

export function getDraftDirectory(userId: string, intakeId: string): string {
  return `${getUserDirectory(userId)}/intakes/${intakeId}`;
}

/** Returns the intake drafts, newest first. */
export function listIntakeDrafts(drafts: Drafts): IntakeDraft[] {
  return Object.entries(drafts)
    .filter(([key]) => key.startsWith(DRAFT_KEY_PREFIX))
    .map(([, draft]) => draft as IntakeDraft)
    .sort((first, second) => second.createdAtMs - first.createdAtMs);
}

export function getIntakeTitle(supplierName = ''): string {
  return supplierName.trim() ? `${supplierName.trim()} delivery` : 'Delivery';
}

export function isUnresolved(line: DraftLine): boolean {
  return !line.match && !line.resolution;
}

export function updateLine(
  draft: IntakeDraft,
  lineId: string,
  changes: Partial<DraftLine>,
): IntakeDraft {
  const lines = draft.lines.map(line => (line.id === lineId ? { ...line, ...changes } : line));
  return { ...draft, lines };
}

export function updatePage(
  draft: IntakeDraft,
  pageId: string,
  changes: Partial<DraftPage>,
): IntakeDraft {
  const pages = draft.pages.map(page => (page.id === pageId ? { ...page, ...changes } : page));
  return { ...draft, pages };
}

/** Removes the page and the lines that were read from it. */
export function removePage(draft: IntakeDraft, pageId: string): IntakeDraft {
  return {
    ...draft,
    pages: draft.pages.filter(page => page.id !== pageId),
    lines: draft.lines.filter(line => line.pageId !== pageId),
  };
}

/** Applies the outcome of reading a page, once: reopening the screen can start a second request. */
export function applyPageResult(
  draft: IntakeDraft,
  pageId: string,
  result: ScannedPage | { error: ErrorDetails },
): IntakeDraft {
  if (draft.pages.find(page => page.id === pageId)?.status !== 'pending') {
    return draft;
  }
  if ('error' in result) {
    return updatePage(draft, pageId, { status: 'failed', error: result.error });
  }
  if (draft.lines.length + result.lines.length > MAX_INTAKE_LINE_COUNT) {
    return updatePage(draft, pageId, { status: 'failed', error: { code: 'too_many_lines' } });
  }
  const newLines = result.lines.map((line, index) => ({
    ...line,
    id: `${pageId}.${index}`,
    pageId,
  }));
  return {
    ...updatePage(draft, pageId, { status: 'done', totalMinor: result.totalMinor }),
    supplierName: draft.supplierName || (result.supplierName ?? ''),
    lines: [...draft.lines, ...newLines],
  };
}
