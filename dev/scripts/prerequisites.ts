import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { LOOPBACK_HOST, PORTS } from '../environment';

const INSTALLATION_HINTS = {
  adb: 'Add the platform-tools directory of the Android SDK to PATH.',
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools',
  java: 'Install a JDK: the Firestore emulator runs on it.',
  chromium: 'Install Chromium, or set CHROMIUM_PATH to its executable.',
};

export type PortName = keyof typeof PORTS;

/** Returns the path of `program` on PATH, or throws an error that says how to install it. */
export function requireProgram(program: keyof typeof INSTALLATION_HINTS): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const programPath = directories.map(directory => path.join(directory, program)).find(existsSync);
  if (!programPath) {
    throw new Error(`"${program}" is not on PATH. ${INSTALLATION_HINTS[program]}`);
  }
  return programPath;
}

export function getChromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? requireProgram('chromium');
}

function assertPortIsFree(portName: PortName): Promise<void> {
  const port = PORTS[portName];
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once('error', () =>
      reject(new Error(`Port ${port} (${portName}) is in use. Stop the process that holds it.`)),
    );
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve()));
  });
}

/** Rejects with the name of the first missing emulator prerequisite or busy port. */
export async function checkPrerequisites(portNames: PortName[]): Promise<void> {
  requireProgram('firebase');
  requireProgram('java');
  await Promise.all(portNames.map(assertPortIsFree));
}
