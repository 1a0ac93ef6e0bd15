import { execFileSync } from 'node:child_process';
import { runScript } from '../../scripts/runScript';
import { PORTS } from '../environment';
import { requireProgram } from './prerequisites';
import { BACKEND_PORT_NAMES } from './services';

// A debug build connects to 127.0.0.1, which on Android is the device until adb forwards the port.
runScript(async () => {
  const adbPath = requireProgram('adb');
  for (const portName of BACKEND_PORT_NAMES) {
    const socket = `tcp:${PORTS[portName]}`;
    execFileSync(adbPath, ['reverse', socket, socket]);
  }
});
