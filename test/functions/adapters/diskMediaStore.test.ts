import { SECOND_MS } from '../../../contracts/durations';
import { createDiskMediaStore } from '../../../dev/fakes/diskMediaStore';
import type { MediaFault } from '../../../dev/fakes/mediaFault';
import { createSettableClock } from '../../../dev/fakes/settableClock';
import { MEDIA_URL_LIFETIME_SEC } from '../../../functions/src/ports/mediaStore';
import { describeMediaStore } from '../../support/backend/describeMediaStore';
import { downloadFile, setUpMediaServer } from '../../support/backend/media';

let serverFault: MediaFault;
const getMediaOptions = setUpMediaServer(() => serverFault);

beforeEach(() => {
  serverFault = 'none';
});

describeMediaStore(() => createDiskMediaStore(getMediaOptions()));

it('refuses an expired URL', async () => {
  const clock = createSettableClock(Date.now() - MEDIA_URL_LIFETIME_SEC * SECOND_MS);
  const url = await createDiskMediaStore({ ...getMediaOptions(), clock }).getUrl('photo');

  await expect(downloadFile(url)).rejects.toThrow('HTTP status 403');
});

it.each([
  ['fail', 503],
  ['refuse', 403],
] as const)('answers fault "%s" with HTTP status %i', async (fault, status) => {
  const url = await createDiskMediaStore(getMediaOptions()).getUrl('photo');
  serverFault = fault;

  await expect(downloadFile(url)).rejects.toThrow(`HTTP status ${status}`);
});

it('allows the CORS preflight of an upload', async () => {
  const response = await fetch(`${getMediaOptions().baseUrl}/photo`, { method: 'OPTIONS' });

  expect(response.headers.get('Access-Control-Allow-Methods')).toContain('PUT');
});
