import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { nativeDocumentPicker } from '../../../src/services/device/native/documentPicker';
import { disk } from '../../support/app/device/blobUtilMock';

jest.mock(
  'react-native-blob-util',
  () => require('../../support/app/device/blobUtilMock').blobUtilMock,
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const sourceUri = 'content://drive/7';

beforeEach(() => {
  (pick as jest.Mock).mockResolvedValue([
    { uri: sourceUri, name: 'May rota', type: null, size: null },
  ]);
});

it('describes the local copy when the provider omits type and size', async () => {
  const localUri = 'file:///cache/May%20rota';
  disk.set('/cache/May rota', '12345');
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'success', sourceUri, localUri }]);
  expect(await nativeDocumentPicker.pickDocument()).toEqual({
    uri: localUri,
    name: 'May rota',
    contentType: 'application/octet-stream',
    byteCount: 5,
  });
});

it('resolves to undefined on cancellation', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await nativeDocumentPicker.pickDocument()).toBeUndefined();
});

it('rejects when the copy fails', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri, copyError: 'No space left' }]);
  await expect(nativeDocumentPicker.pickDocument()).rejects.toThrow('No space left');
});
