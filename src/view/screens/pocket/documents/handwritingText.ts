import type { DocumentContent } from '../../../../../contracts/pocket/fields';

const DEFAULT_TITLE = 'Handwritten notes';
const MAX_HEADING_LENGTH = 40;

/** A heading is short, is no list item, and does not run on into the next line. */
function isHeading(line: string, nextLine: string): boolean {
  return (
    line.length <= MAX_HEADING_LENGTH &&
    !/^([-*•]|\d+[.)])\s|,$/.test(line) &&
    !/^\p{Ll}/u.test(nextLine)
  );
}

/** Appends a page. The heading of the first page becomes the title, unless the user has typed one. */
export function appendPageText(
  { title, text }: DocumentContent,
  pageText: string,
): DocumentContent {
  if (title.trim() !== '' || text.trim() !== '') {
    const parts = [text.trimEnd(), pageText].filter(part => part !== '');
    return { title: title || DEFAULT_TITLE, text: parts.join('\n\n') };
  }
  const [firstLine = '', ...otherLines] = pageText.split('\n');
  const body = otherLines.join('\n').trim();
  return body !== '' && isHeading(firstLine, body)
    ? { title: firstLine, text: body }
    : { title: DEFAULT_TITLE, text: pageText };
}

export interface TextSegment {
  text: string;
  isUncertain: boolean;
}

/** Splits `text` so that each occurrence of an uncertain word is a segment of its own. */
export function markUncertainWords(text: string, uncertainWords: readonly string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const token of text.split(/(\s+)/)) {
    const isUncertain = uncertainWords.includes(token);
    const previous = segments[segments.length - 1];
    if (previous && !previous.isUncertain && !isUncertain) {
      previous.text += token;
    } else {
      segments.push({ text: token, isUncertain });
    }
  }
  return segments;
}

/** Returns the uncertain words that the user has not corrected. */
export function listRemainingWords(text: string, uncertainWords: readonly string[]): string[] {
  const words = new Set(text.split(/\s+/));
  return [...new Set(uncertainWords)].filter(word => words.has(word));
}
