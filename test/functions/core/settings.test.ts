import { PLATFORM_API_SECRET, PLATFORM_WEBHOOK_SECRET } from '../../../dev/environment';
import { parseSettings } from '../../../functions/src/settings';

const validSettings = {
  PLATFORM_API_SECRET,
  PLATFORM_WEBHOOK_SECRET,
  PLATFORM_WEBHOOK_URL: 'https://platform.example/events',
  PUSH_WEBHOOK_URL: 'https://platform.example/push',
  S3_BUCKET_URL: 'https://storage.example/media',
  S3_REGION: 'eu-west-2',
  S3_ACCESS_KEY_ID: 'key-id',
  S3_SECRET_ACCESS_KEY: 'key-secret',
};

it('accepts complete settings', () => {
  expect(parseSettings(validSettings)).toMatchObject(validSettings);
});

it.each(Object.keys(validSettings))('names %s when it is missing', name => {
  expect(() => parseSettings({ ...validSettings, [name]: undefined })).toThrow(name);
});

it('refuses a URL that is not HTTPS', () => {
  const settings = { ...validSettings, PUSH_WEBHOOK_URL: 'http://platform.example/push' };

  expect(() => parseSettings(settings)).toThrow('PUSH_WEBHOOK_URL');
});

it('names the minimum length of a secret', () => {
  const parseShortSecret = () =>
    parseSettings({ ...validSettings, PLATFORM_API_SECRET: 'whsec_c2hvcnQ=' });

  expect(parseShortSecret).toThrow('at least 24 bytes');
});

it('does not print an invalid secret', () => {
  const parseShortSecret = () =>
    parseSettings({ ...validSettings, PLATFORM_API_SECRET: 'whsec_c2hvcnQ=' });

  expect(parseShortSecret).toThrow(/^(?!.*c2hvcnQ)/s);
});
