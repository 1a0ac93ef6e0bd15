/** Usage: tsx runJestOnEmulators.ts JEST_PROJECT [JEST_ARGUMENT...] */
import { spawnSync } from 'node:child_process';

const [jestProject = '', ...jestArguments] = process.argv.slice(2);
// --selectProjects comes last because it takes every argument that follows it.
const quotedArguments = [...jestArguments, '--selectProjects', jestProject].map(argument =>
  JSON.stringify(argument),
);

const { status, error } = spawnSync(
  'firebase',
  [
    'emulators:exec',
    '--config=firebase.test.json',
    '--project=demo-tillside-test',
    '--only=auth,firestore',
    `jest ${quotedArguments.join(' ')}`,
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none', NO_UPDATE_NOTIFIER: '1' },
  },
);
if (error) {
  console.error(`Cannot run "firebase"; the Firebase CLI must be on PATH: ${error.message}`);
}
process.exitCode = status ?? 1;
