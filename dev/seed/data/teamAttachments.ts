import sharp from 'sharp';
import type { AttachmentDetails } from '../../../contracts/team/models';
import type { MediaFile } from '../../../functions/src/ports/mediaStore';

export interface SeedAttachment extends MediaFile {
  details: AttachmentDetails;
}

const CAKE_DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720">
  <rect width="960" height="720" fill="#cfe3df"/>
  <rect y="560" width="960" height="160" fill="#a9744a"/>
  <path d="M440 490h80l40 100H400z" fill="#e8edf2"/>
  <rect x="210" y="470" width="540" height="28" rx="14" fill="#fff"/>
  <rect x="280" y="270" width="400" height="200" rx="18" fill="#d9a05b"/>
  <rect x="280" y="380" width="400" height="24" fill="#b3324b"/>
  <path d="M270 300q0-56 50-56h320q50 0 50 56q-35 70-70 10q-35 60-70 0q-35 60-70 0q-35 60-70 0q-35 60-70 0q-35 60-70-10z" fill="#fff7e8"/>
  <g fill="#c92a44"><circle cx="370" cy="226" r="26"/><circle cx="480" cy="222" r="30"/><circle cx="590" cy="226" r="26"/></g>
</svg>`;

export async function createCakePhoto(): Promise<SeedAttachment> {
  const { data, info } = await sharp(Buffer.from(CAKE_DRAWING))
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  const details = { kind: 'photo', width: info.width, height: info.height } as const;
  return { content: data, contentType: 'image/jpeg', details };
}

export function createRotaFile(): SeedAttachment {
  const rows = ['Day,Early,Late', 'Monday,Ben,Priya', 'Tuesday,Jo,Sam', 'Wednesday,Elena,Kofi'];
  const details = { kind: 'file', fileName: 'Rota week 3.csv' } as const;
  return { content: Buffer.from(rows.join('\n')), contentType: 'text/csv', details };
}

/** Returns a WAV file of a tone whose volume follows its waveform. */
export function createVoiceNote(): SeedAttachment {
  const waveform = '1485372695841639472853964731';
  const durationSec = 24;
  const sampleRate = 8000;
  const samples = Uint8Array.from({ length: durationSec * sampleRate }, (_, index) => {
    const level = Number(
      waveform[Math.floor((index / sampleRate / durationSec) * waveform.length)],
    );
    return 128 + 3 * level * Math.sin((2 * Math.PI * 330 * index) / sampleRate);
  });

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate, 28); // Bytes per second
  header.writeUInt16LE(1, 32); // Bytes per sample
  header.writeUInt16LE(8, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);

  const details = { kind: 'voice', durationSec, waveform } as const;
  return { content: Buffer.concat([header, samples]), contentType: 'audio/wav', details };
}
