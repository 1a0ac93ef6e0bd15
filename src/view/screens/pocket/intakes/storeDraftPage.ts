import { v4 as createUuid } from 'uuid';
import type { Files } from '../../../../services/device/files';
import type { PickedPage } from '../usePickPage';
import type { DraftPage } from './intakeDraft';

/** Copies the picker's temporary file into `directory`, so that the draft survives a restart. */
export async function storeDraftPage(
  files: Files,
  directory: string,
  { uri, contentType, byteCount }: PickedPage,
): Promise<DraftPage> {
  const id = createUuid();
  const relativePath = `${directory}/${id}.${contentType.replace('image/', '')}`;
  await files.keepFile(uri, relativePath);
  return { id, relativePath, contentType, byteCount, status: 'pending' };
}
