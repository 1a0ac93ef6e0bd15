/** Returns `text` on one line, with at most `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text.replace(/\s+/g, ' ').trim());
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join('')}…`
    : characters.join('');
}
