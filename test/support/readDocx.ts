import { strFromU8, unzipSync } from 'fflate';

/** Returns the XML of each part of a .docx file, by path. */
export function readDocxParts(docx: Buffer): Record<string, string> {
  const entries = Object.entries(unzipSync(docx)).filter(([path]) => !path.endsWith('/'));
  return Object.fromEntries(entries.map(([path, content]) => [path, strFromU8(content)]));
}

/** Returns the text of each paragraph. XML entities stay encoded. */
export function readDocxParagraphs(docx: Buffer): string[] {
  const paragraphs = readDocxParts(docx)['word/document.xml']?.match(/<w:p>.*?<\/w:p>/gs) ?? [];
  return paragraphs.map(paragraph => paragraph.replace(/<[^>]+>/g, ''));
}
