/** 60 code points of up to 4 bytes, plus an extension, fit the 255-byte limit of a file name. */
const MAX_STEM_LENGTH = 60;

/** Returns `title` as one path segment that every file system accepts, followed by `extension`. */
export function createFileName(title: string, extension: string): string {
  const text = title.replace(/[\p{Cc}\p{Cf}\p{Cs}\s/\\:*?"<>|]+/gu, ' ').replace(/^[. ]+/, '');
  const stem = Array.from(text)
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');
  return `${stem || 'Document'}.${extension}`;
}
