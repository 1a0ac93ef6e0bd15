import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { expect } from '@playwright/test';
import { parseTurnSettings } from '../../functions/src/calls/turnSettings';

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect(port, host);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Starts coturn at the address in TURN_URLS. Resolves to a function that kills it. */
export async function startCoturn(): Promise<() => Promise<void>> {
  const settings = parseTurnSettings(process.env);
  const [, host, port] = settings?.urls[0]?.split(':') ?? [];
  if (!settings || !host || !port) {
    throw new Error('TURN_URLS must be "turn:<host>:<port>"; run "npm run test:turn"');
  }
  const server = spawn(
    'turnserver',
    [
      '-n',
      `--listening-ip=${host}`,
      `--listening-port=${port}`,
      `--relay-ip=${host}`,
      '--allow-loopback-peers',
      '--use-auth-secret',
      `--static-auth-secret=${settings.secret}`,
      '--realm=tillside.test',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      '--log-file=stdout',
      '--pidfile=',
    ],
    { stdio: 'ignore' },
  );
  await once(server, 'spawn');
  const exit = once(server, 'exit');
  await expect.poll(() => isListening(host, Number(port))).toBe(true);

  return async () => {
    server.kill('SIGKILL');
    await exit;
  };
}
