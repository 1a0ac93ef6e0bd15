import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createSpeechRecognizer } from '../../../functions/src/ai/speech/createSpeechRecognizer';
import { UnreadableAudioError } from '../../../functions/src/ports/speechRecognizer';
import { MEETING_AUDIO } from '../../support/fixtures/meeting';

const modelPath = process.env.SPEECH_MODEL_PATH ?? '';
const describeWithModel = modelPath ? describe : describe.skip;

/** Runs ffmpeg with `options` and returns its output as Opus in WebM. */
function encodeWebm(options: string): Buffer {
  return execFileSync('ffmpeg', `-v error ${options} -c:a libopus -f webm pipe:1`.split(' '));
}

describeWithModel('the speech engine, which requires SPEECH_MODEL_PATH and ffmpeg', () => {
  const recognizer = createSpeechRecognizer(modelPath);
  let directory: string;

  beforeAll(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'tillside-speech-'));
    writeFileSync(path.join(directory, 'meeting.m4a'), MEETING_AUDIO);
  });
  afterAll(() => rmSync(directory, { recursive: true }));

  it('transcribes AAC in MPEG-4', async () => {
    const words = await recognizer.recognizeSpeech(MEETING_AUDIO);
    expect(words.map(word => word.text).join(' ')).toContain('we agreed to change the prices');
  });

  it('starts at offsetMs', async () => {
    const words = await recognizer.recognizeSpeech(MEETING_AUDIO, { offsetMs: 7500 });
    expect(words.map(word => word.text).join(' ')).toMatch(/^(?!.*spring).*by wednesday$/);
  });

  it('finds no word in silent Opus in WebM', async () => {
    expect(await recognizer.recognizeSpeech(encodeWebm('-f lavfi -i anullsrc -t 2'))).toEqual([]);
  });

  it('refuses a file that is not audio', async () => {
    await expect(recognizer.recognizeSpeech(Buffer.from('%PDF-1.7'))).rejects.toThrow(
      UnreadableAudioError,
    );
  });

  it('refuses a playlist that names another file', async () => {
    const filePath = path.join(directory, 'meeting.m4a');
    const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:12\n#EXTINF:12,\n${filePath}\n#EXT-X-ENDLIST\n`;
    await expect(recognizer.recognizeSpeech(Buffer.from(playlist))).rejects.toThrow(
      UnreadableAudioError,
    );
  });

  it('refuses a concat script', async () => {
    await expect(
      recognizer.recognizeSpeech(Buffer.from('ffconcat version 1.0\nfile meeting.m4a\n')),
    ).rejects.toMatchObject({ cause: { message: expect.stringContaining('not on whitelist') } });
  });
});
