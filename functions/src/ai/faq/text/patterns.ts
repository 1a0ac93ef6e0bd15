/** Returns a regular expression group that matches any of the comma-separated alternatives. */
export function joinAlternatives(alternatives: string): string {
  return `(?:${alternatives.trim().split(/,\s+/).join('|')})`;
}

/** Returns a regular expression fragment for a space followed by up to maxWordCount words. */
export function skipWords(maxWordCount: number): string {
  return `(?: \\w+){0,${maxWordCount}} `;
}

/** Compiles sources into one expression that matches any of them at word boundaries. */
export function compilePhrases(sources: string[], flags?: string): RegExp {
  return new RegExp(`\\b(?:${sources.join('|')})\\b`, flags);
}
