/** At most `maxLength` code points, the ellipsis included. A surrogate pair is never split. */
export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}
