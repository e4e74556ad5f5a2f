/** "1 h 20 min · 38.2 km", without the details that are absent. */
export function joinDetails(...details: (string | false | 0 | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
