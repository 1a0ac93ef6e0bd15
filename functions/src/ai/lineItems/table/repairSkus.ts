import type { LineItem } from '../lineItem';

const DIGITS_BY_LETTER: Record<string, string> = { O: '0', I: '1', L: '1', S: '5', B: '8', Z: '2' };
const LETTERS_BY_DIGIT: Record<string, string> = { 0: 'O', 1: 'I', 5: 'S', 8: 'B', 2: 'Z' };
const MIN_PEER_COUNT = 2;

/** Repairs lookalikes, such as "S0Y-6457", where all other SKUs of that length agree on the type. */
export function repairSkus(lines: LineItem[]): LineItem[] {
  const skus = lines.flatMap(({ sku }) => sku ?? []);
  const isUpperCase = skus.filter(sku => /[a-z]/.test(sku)).length <= skus.length / 2;
  const normalizeCase = (sku: string) =>
    isUpperCase ? sku.replaceAll('l', 'I').toUpperCase() : sku;
  return lines.map(line =>
    line.sku === undefined
      ? line
      : { ...line, sku: repairSku(normalizeCase(line.sku), skus.map(normalizeCase)) },
  );
}

function repairSku(sku: string, skus: string[]): string {
  const peers = skus.filter(peer => peer !== sku && peer.length === sku.length);
  return sku.replace(/./g, (character, index: number) => {
    // "O" and "0" are misread so often that they are no evidence for either type.
    const evidence = peers
      .map(peer => peer.charAt(index))
      .join('')
      .replace(/[O0]/g, '');
    if (evidence.length < MIN_PEER_COUNT) {
      return character;
    }
    if (/^\d+$/.test(evidence)) {
      return DIGITS_BY_LETTER[character] ?? character;
    }
    return /^[A-Z]+$/.test(evidence) ? (LETTERS_BY_DIGIT[character] ?? character) : character;
  });
}
