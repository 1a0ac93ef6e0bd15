import { readFile } from 'node:fs/promises';
import { runScript } from '../../scripts/runScript';
import {
  LOOPBACK_HOST,
  PLATFORM_API_SECRET,
  PLATFORM_WEBHOOK_SECRET,
  PORTS,
  PROJECT_ID,
} from '../environment';
import { CAFE, getMemberEmail, TEST_PASSWORD } from '../seed/data/shops';

const RELEASE_FILES = [
  'build/index.android.bundle',
  'build/main.jsbundle',
  'functions/dist/index.js',
];

const DEV_ONLY_STRINGS = [
  PROJECT_ID,
  PLATFORM_API_SECRET,
  PLATFORM_WEBHOOK_SECRET,
  TEST_PASSWORD,
  CAFE.name,
  getMemberEmail('maya'),
  ...[PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.simulator].flatMap(port =>
    [LOOPBACK_HOST, 'localhost', '10.0.2.2'].map(host => `${host}:${port}`),
  ),
  // esbuild precedes each module with a comment that holds its path.
  '// dev/',
  '// test/',
  // The prefix of the storage keys and events of the preview's stand-ins.
  'tillside:permission-',
];

runScript(async () => {
  for (const file of RELEASE_FILES) {
    const content = await readFile(file, 'utf8');
    const matches = DEV_ONLY_STRINGS.filter(text => content.includes(text));
    if (matches.length > 0) {
      throw new Error(`${file} contains development values: ${matches.join(', ')}`);
    }
  }
  console.log(`No development value is in ${RELEASE_FILES.join(', ')}`);
});
