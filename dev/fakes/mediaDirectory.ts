import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { MediaFile, MediaMetadata } from '../../functions/src/ports/mediaStore';

interface StoredMetadata extends MediaMetadata {
  key: string;
}

/**
 * Stores each object as a content file and a metadata file, named by the hash of its key, so that
 * no key is too long for a file name or resolves outside `directory`.
 */
export function openMediaDirectory(directory: string) {
  mkdirSync(directory, { recursive: true });

  const getContentPath = (key: string) =>
    resolve(directory, createHash('sha256').update(key).digest('hex'));
  const getMetadataPath = (key: string) => `${getContentPath(key)}.json`;
  const parseMetadataFile = (path: string): StoredMetadata =>
    JSON.parse(readFileSync(path, 'utf8'));

  return {
    getContentPath,
    writeObject(key: string, { content, contentType }: MediaFile): void {
      const metadata: StoredMetadata = { key, contentType, byteCount: content.length };
      writeFileSync(getContentPath(key), content);
      writeFileSync(getMetadataPath(key), JSON.stringify(metadata));
    },
    readMetadata(key: string): MediaMetadata | undefined {
      if (!existsSync(getMetadataPath(key))) {
        return undefined;
      }
      const { contentType, byteCount } = parseMetadataFile(getMetadataPath(key));
      return { contentType, byteCount };
    },
    removeObject(key: string): void {
      rmSync(getMetadataPath(key), { force: true });
      rmSync(getContentPath(key), { force: true });
    },
    listKeys: (): string[] =>
      readdirSync(directory)
        .filter(fileName => fileName.endsWith('.json'))
        .map(fileName => parseMetadataFile(join(directory, fileName)).key)
        .sort(),
  };
}
