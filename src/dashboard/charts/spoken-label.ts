/** Voice control matches `visibleText`. A screen reader also gets `name`, if that text holds it only shortened. */
export function getSpokenLabel(visibleText: string, name: string): string {
  const text = visibleText.replaceAll('\n', ' ');
  return text.includes(name) ? text : `${text} (${name})`;
}
