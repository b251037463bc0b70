/** A row such as `-37, ""text"", 0, 0`. Older replies do not double the quotation marks. */
const ROW_PATTERN = /(-?\d+), "{1,2}(.*?)"{1,2}, -?\d+, -?\d+/g;
const HEADER_PATTERN = /^\[?codigo, mensaje, fila, columna$|^[[\]]$/;

/** Turns the rows of Hacienda's message into lines such as "text (-37)". Any other text stays as it is. */
export function formatHaciendaMessage(message: string): string {
  return message
    .replace(ROW_PATTERN, '$2 ($1)')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '' && !HEADER_PATTERN.test(line))
    .join('\n');
}
