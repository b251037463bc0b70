/** F02-000296 · 4:30 p. m.: short details, which wrap between each other and never inside one. */
export function joinDetails(...details: string[]): string {
  return details.map((detail) => detail.replaceAll(' ', '\u00A0')).join('\u00A0· ');
}
