/** Returns the set of the whitespace-separated words of `text`. */
export function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}
