import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { DocumentPicker } from '../documentPicker';
import { UNKNOWN_CONTENT_TYPE, type LocalFile } from '../files';
import { convertUriToPath, getByteCount, sanitizeFileName } from './fileSystem';

async function pickAndCopyDocument(): Promise<LocalFile> {
  const [picked] = await pick();
  const name = picked.name ?? 'Document';
  // The picked URI belongs to another app, and access to it expires.
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: sanitizeFileName(name) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name,
    contentType: picked.type ?? UNKNOWN_CONTENT_TYPE,
    // A cloud provider may omit picked.size, and an upload needs the exact value.
    byteCount: await getByteCount(convertUriToPath(copy.localUri)),
  };
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      return await pickAndCopyDocument();
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return undefined;
      }
      throw error;
    }
  },
};
