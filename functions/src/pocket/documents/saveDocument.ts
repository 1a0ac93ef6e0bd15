import { DOCX_CONTENT_TYPE } from '../../../../contracts/media';
import type { ActionHandler } from '../../actions/actionHandler';
import { getTimestamp } from '../../database/documents';
import { getDocuments, getDocxKey } from '../collections';
import { createDocx, type DocxBlock } from '../createDocx';
import { readOwnDocument } from './readOwnDocument';

const BULLET_PATTERN = /^\s*[-*•]\s+/;

function toBlock(line: string): DocxBlock {
  return BULLET_PATTERN.test(line)
    ? { kind: 'bullet', text: line.replace(BULLET_PATTERN, '') }
    : { kind: 'paragraph', text: line };
}

/** A repeat replaces the document, so an edit made after a lost response is not dropped. */
export const saveDocument: ActionHandler<'saveDocument'> = async (
  { documentId, title, text },
  context,
) => {
  await readOwnDocument(context, documentId);
  const docKey = getDocxKey(context, documentId);
  const content = await createDocx({ title, blocks: text.split(/\r?\n/).map(toBlock) });
  await context.mediaStore.put(docKey, { content, contentType: DOCX_CONTENT_TYPE });
  await getDocuments(context)
    .doc(documentId)
    .set({
      id: documentId,
      ownerId: context.user.id,
      state: 'saved',
      title,
      text,
      docKey,
      savedAt: getTimestamp(context.clock),
    });
};
