import type { TranscriptLine } from '../../../../contracts/pocket/minutes/models';
import type { SpokenWord } from '../../ports/speechRecognizer';
import { formatSentence } from './formatSentence';
import { getFirstNames, type Member } from './matchName';
import { CONNECTING_WORDS, FILLER_WORDS, OPENING_WORDS } from './vocabulary';

const SENTENCE_PAUSE_MS = 450;
const HESITATION_PAUSE_MS = 2000;
export const MAX_LINE_WORD_COUNT = 35;
const MIN_LINE_WORD_COUNT = 4;

/** Phrases that start a sentence, even when the speaker does not pause before them. */
const OPENER_PATTERN =
  /^(?:(?:and|so|okay|also|then) ){0,2}(?:(?<name>\S+) (?:(?:can|could|would|will) you|will|is going to|needs to)|i'll|i will|let's|we(?:'ve| have)? (?:decided|agreed)|action (?:point|item)|next (?:item|thing|up)|moving on)\b/;

function getPauseMs(words: SpokenWord[], index: number): number {
  return (words[index]?.startMs ?? 0) - (words[index - 1]?.endMs ?? 0);
}

function splitAtLongestPauses(words: SpokenWord[]): SpokenWord[][] {
  if (words.length <= MAX_LINE_WORD_COUNT) {
    return [words];
  }
  const getScore = (index: number) => getPauseMs(words, index) - Math.abs(index - words.length / 2);
  const splitIndex = words
    .map((_, index) => index)
    .slice(MIN_LINE_WORD_COUNT, -MIN_LINE_WORD_COUNT)
    .reduce((best, index) => (getScore(index) > getScore(best) ? index : best));
  return [words.slice(0, splitIndex), words.slice(splitIndex)].flatMap(splitAtLongestPauses);
}

/** Groups the words of an unpunctuated transcript into sentences, by pauses and opening phrases. */
export function splitIntoLines(allWords: SpokenWord[], members: Member[]): TranscriptLine[] {
  const words = allWords.filter(word => !FILLER_WORDS.has(word.text));
  const firstNames = getFirstNames(members);

  function isLineStart(index: number, line: SpokenWord[]): boolean {
    const previousText = words[index - 1]?.text ?? '';
    const isUnfinished = CONNECTING_WORDS.has(previousText);
    if (getPauseMs(words, index) >= (isUnfinished ? HESITATION_PAUSE_MS : SENTENCE_PAUSE_MS)) {
      return true;
    }
    const upcomingTexts = words.slice(index, index + 7).map(word => word.text);
    const opener = OPENER_PATTERN.exec(upcomingTexts.join(' '));
    const name = opener?.groups?.name;
    return (
      opener !== null &&
      (name === undefined || firstNames.has(name)) &&
      line.length >= MIN_LINE_WORD_COUNT &&
      !isUnfinished &&
      !OPENING_WORDS.has(previousText) &&
      !/^(?:that|think|maybe|when|whether)$/.test(previousText)
    );
  }

  const groups: SpokenWord[][] = [];
  words.forEach((word, index) => {
    const line = groups.at(-1);
    if (line && !isLineStart(index, line)) {
      line.push(word);
    } else {
      groups.push([word]);
    }
  });
  return groups.flatMap(splitAtLongestPauses).map(line => ({
    startMs: line[0]?.startMs ?? 0,
    endMs: line.at(-1)?.endMs ?? 0,
    text: formatSentence(
      line.map(word => word.text),
      members,
    ),
  }));
}
