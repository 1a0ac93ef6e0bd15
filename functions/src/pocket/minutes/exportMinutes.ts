import { MINUTE_MS } from '../../../../contracts/durations';
import { DOCX_CONTENT_TYPE } from '../../../../contracts/media';
import type { ActionPoint } from '../../../../contracts/pocket/minutes/models';
import { listMembers, readBusiness, type StoredUser } from '../../account/collections';
import type { ActionHandler } from '../../actions/actionHandler';
import { createDocx, type DocxBlock } from '../createDocx';
import { getMediaPrefix } from './collections';
import { readOwnMinutes } from './guards';

function createSection(heading: string, kind: DocxBlock['kind'], texts: string[]): DocxBlock[] {
  const blocks = texts.filter(text => text !== '').map(text => ({ kind, text }));
  return blocks.length === 0 ? [] : [{ kind: 'heading', text: heading }, ...blocks];
}

function formatActionPoint(action: ActionPoint, members: StoredUser[], locale: string): string {
  const ownerName = action.ownerId
    ? (members.find(member => member.id === action.ownerId)?.displayName ?? 'Former colleague')
    : action.ownerName;
  const dueText =
    action.dueDate &&
    `due ${new Date(action.dueDate).toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' })}`;
  const details = [ownerName, dueText].filter(Boolean).join(', ');
  return details === '' ? action.text : `${action.text} (${details})`;
}

/** Stores the minutes as a .docx, replacing any earlier export, and returns its URL. */
export const exportMinutes: ActionHandler<'exportMinutes'> = async ({ minutesId }, context) => {
  const [minutes, { locale, timeZone }, members] = await Promise.all([
    readOwnMinutes(context, minutesId),
    readBusiness(context),
    listMembers(context),
  ]);
  const date = minutes.startedAt
    .toDate()
    .toLocaleDateString(locale, { dateStyle: 'full', timeZone });
  const durationMin = Math.max(1, Math.floor(minutes.durationMs / MINUTE_MS));
  const decisionTexts = minutes.decisions.map(decision => decision.text);
  const actionTexts = minutes.actions.map(action => formatActionPoint(action, members, locale));
  const content = await createDocx({
    title: minutes.title,
    blocks: [
      { kind: 'paragraph', text: `${date} · ${durationMin} min` },
      ...createSection('Summary', 'paragraph', [minutes.summary]),
      ...createSection('Decisions', 'bullet', decisionTexts),
      ...createSection('Action points', 'bullet', actionTexts),
    ],
  });
  const key = `${getMediaPrefix(context, minutesId)}minutes.docx`;
  await context.mediaStore.put(key, { content, contentType: DOCX_CONTENT_TYPE });
  return { url: await context.mediaStore.getUrl(key) };
};
