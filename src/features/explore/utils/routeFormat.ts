/** Tokyo → Nikko → Kyoto. No line starts with an arrow. */
export function formatRoute(placeNames: string[]): string {
  return placeNames.join('\u00A0→ ');
}
