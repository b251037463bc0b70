/** Spaces an amount's thousands while it is typed. Unlike a comma or point, a space is never a decimal mark. */
export function groupDigits(text: string): string {
  return text.replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, '\u00a0'));
}
