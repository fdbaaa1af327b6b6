/** Tokyo → Nikko → Kyoto */
export function formatRoute(placeNames: string[]): string {
  return placeNames.join(' → ');
}
