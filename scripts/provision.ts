import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parsePlatformEndpoint } from './provisioning/platformClient';
import { provisionBusiness } from './provisioning/provisionBusiness';
import { parseProvisioningFile } from './provisioning/provisioningFile';
import { runScript } from './runScript';

runScript(async () => {
  const [filePath] = process.argv.slice(2);
  if (!filePath) {
    throw new Error(
      'Usage: npm run provision -- FILE\nSee scripts/provisioning/business.example.json.',
    );
  }
  // npm runs a script in the project's root, and puts the caller's directory in INIT_CWD.
  const content = await readFile(path.resolve(process.env.INIT_CWD ?? '.', filePath), 'utf8');
  const file = parseProvisioningFile(content);
  await provisionBusiness(parsePlatformEndpoint(process.env), file, console.log);
});
