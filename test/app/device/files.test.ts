import { Platform } from 'react-native';
import Share from 'react-native-share';
import { nativeFiles as files } from '../../../src/services/device/native/files';
import {
  blobUtilMock,
  disk,
  resetBlobUtilMock,
  setResponse,
} from '../../support/app/device/blobUtilMock';

jest.mock(
  'react-native-blob-util',
  () => require('../../support/app/device/blobUtilMock').blobUtilMock,
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const uri = 'file:///cache/price%20list';
const file = { uri, name: 'Price list.pdf', contentType: 'application/pdf' };
const target = { url: 'https://media.test/key', headers: { 'Content-Type': 'application/pdf' } };

beforeEach(() => {
  jest.clearAllMocks();
  resetBlobUtilMock();
  disk.set('/cache/price list', 'prices');
});

describe('durable storage', () => {
  it('copies a percent-encoded uri into a new directory', async () => {
    await files.keepFile(uri, 'outbox/1');
    expect(disk.get('/documents/outbox/1')).toBe('prices');
  });

  it('leaves nothing in the cache after moveFile', async () => {
    await files.moveFile(uri, 'meetings/1');
    expect([...disk.keys()]).toEqual(['/documents/meetings/1']);
  });

  it('replaces an existing file', async () => {
    await files.keepFile(uri, 'outbox/1');
    disk.set('/cache/price list', 'new prices');
    await files.keepFile(uri, 'outbox/1');
    expect(disk.get('/documents/outbox/1')).toBe('new prices');
  });

  it('returns a percent-encoded uri for a stored file', async () => {
    await files.keepFile(uri, 'outbox/50% #1.pdf');
    expect(await files.getUri('outbox/50% #1.pdf')).toBe(
      'file:///documents/outbox/50%25%20%231.pdf',
    );
  });

  it('returns no uri after removeDirectory', async () => {
    await files.keepFile(uri, 'outbox/1');
    await files.removeDirectory('outbox');
    expect(await files.getUri('outbox/1')).toBeUndefined();
  });

  it('reads a file as base64', async () => {
    expect(await files.readBase64(uri)).toBe(btoa('prices'));
  });
});

describe('uploadFile', () => {
  it.each([
    ['ios', 'wrapped:file:///cache/price%20list'],
    ['android', 'wrapped:/cache/price list'],
  ] as const)('sends a PUT on %s with the body %s', async (platform, expectedBody) => {
    Platform.OS = platform;
    await files.uploadFile(uri, target);
    expect(blobUtilMock.fetch).toHaveBeenCalledWith(
      'PUT',
      target.url,
      target.headers,
      expectedBody,
    );
  });

  it('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    setResponse({ status: 200, progress: [25, 100] });
    await files.uploadFile(uri, target, onProgress);
    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it.each([
    ['status 403', 'refused', { status: 403 }],
    ['status 503', 'failed', { status: 503 }],
    ['a network error', 'failed', { status: 0, networkError: new Error('timed out') }],
  ])('maps %s to reason %s', async (_label, reason, response) => {
    setResponse(response);
    await expect(files.uploadFile(uri, target)).rejects.toMatchObject({
      name: 'FileTransferError',
      reason,
    });
  });

  it('sends no request for a missing file', async () => {
    await expect(files.uploadFile('file:///cache/missing', target)).rejects.toThrow('No file');
    expect(blobUtilMock.fetch).not.toHaveBeenCalled();
  });
});

describe('downloadFile', () => {
  it('stores the response at relativePath', async () => {
    setResponse({ status: 200, body: 'rota' });
    await files.downloadFile(target.url, 'downloads/1');
    expect(disk.get('/documents/downloads/1')).toBe('rota');
  });

  it('leaves no file after an error response', async () => {
    setResponse({ status: 404, body: '<Error/>' });
    await expect(files.downloadFile(target.url, 'downloads/1')).rejects.toThrow('404');
    expect([...disk.keys()]).toEqual(['/cache/price list']);
  });

  it('reports no progress when the total is unknown', async () => {
    const onProgress = jest.fn();
    setResponse({ status: 200, progress: [25, -1] });
    await files.downloadFile(target.url, 'downloads/1', onProgress);
    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe('export', () => {
  it('previews the file under its display name on iOS', async () => {
    Platform.OS = 'ios';
    await files.openFile(file);
    expect(blobUtilMock.ios.presentPreview).toHaveBeenCalledWith('/cache/export/Price list.pdf');
  });

  it('opens a viewer for contentType on Android', async () => {
    Platform.OS = 'android';
    await files.openFile(file);
    expect(blobUtilMock.android.actionViewIntent).toHaveBeenCalledWith(
      '/cache/export/Price list.pdf',
      'application/pdf',
    );
  });

  it('passes a copy in the cache to the share sheet', async () => {
    await files.shareFile(file);
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/export/Price%20list.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  it('keeps a name that contains path separators inside the export directory', async () => {
    await files.shareFile({ ...file, name: '../Minutes 1/2.docx' });
    expect(disk.get('/cache/export/__Minutes 1_2.docx')).toBe('prices');
  });
});
