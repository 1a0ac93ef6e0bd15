import { execFile, type ExecFileException } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { MINUTE_MS, SECOND_MS } from '../../../../contracts/durations';
import { MAX_PART_DURATION_MS } from '../../../../contracts/pocket/minutes/limits';
import { UnreadableAudioError } from '../../ports/speechRecognizer';

export const SAMPLE_RATE_HZ = 16000;
export const PCM_BYTES_PER_SEC = 2 * SAMPLE_RATE_HZ;

const MAX_DURATION_SEC = MAX_PART_DURATION_MS / SECOND_MS;

/** The whitelists exclude playlists and concat scripts, which would open other files or URLs. */
const INPUT_OPTIONS = [
  ['-protocol_whitelist', 'file'],
  ['-format_whitelist', 'mov,matroska'],
  ['-codec_whitelist', 'aac,opus'],
].flat();

const OUTPUT_OPTIONS = [
  ['-map', '0:a:0'],
  ['-t', String(MAX_DURATION_SEC)],
  ['-ac', '1'],
  ['-ar', String(SAMPLE_RATE_HZ)],
  ['-f', 's16le'],
].flat();

/** Returns up to MAX_PART_DURATION_MS of `audio` from `offsetMs`, as 16-bit mono PCM at SAMPLE_RATE_HZ. */
export async function decodeAudio(audio: Buffer, offsetMs: number): Promise<Buffer> {
  // A pipe does not work: MPEG-4 has its index at the end, so ffmpeg must seek.
  const directory = await mkdtemp(path.join(tmpdir(), 'speech-'));
  const inputPath = path.join(directory, 'input');
  const input = [...INPUT_OPTIONS, '-ss', String(offsetMs / SECOND_MS), '-i', inputPath];
  try {
    await writeFile(inputPath, audio);
    const { stdout } = await promisify(execFile)(
      'ffmpeg',
      ['-nostdin', '-v', 'error', ...input, ...OUTPUT_OPTIONS, 'pipe:1'],
      {
        encoding: 'buffer',
        maxBuffer: (MAX_DURATION_SEC + 1) * PCM_BYTES_PER_SEC,
        timeout: 2 * MINUTE_MS,
      },
    );
    return stdout;
  } catch (error) {
    // A numeric code is ffmpeg's exit status. A string, such as ENOENT, is a fault of this server.
    const isInputRefused = typeof (error as ExecFileException).code === 'number';
    throw isInputRefused ? new UnreadableAudioError({ cause: error }) : error;
  } finally {
    await rm(directory, { recursive: true });
  }
}
