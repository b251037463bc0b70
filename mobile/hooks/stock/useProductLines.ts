import { useState } from 'react';

interface ProductLines<Line> {
  lines: Line[];
  findLine(productId: string): Line | undefined;
  /** Replaces the product's line. An empty line removes it. */
  setLine(line: Line): void;
  replaceLines(lines: Line[]): void;
}

/** The unsaved lines of a stock operation, at most one per product. */
export function useProductLines<Line extends { productId: string }>(
  isEmptyLine: (line: Line) => boolean,
): ProductLines<Line> {
  const [lines, replaceLines] = useState<Line[]>([]);
  const linesByProductId = new Map(lines.map((line) => [line.productId, line]));
  return {
    lines,
    replaceLines,
    findLine: (productId) => linesByProductId.get(productId),
    setLine: (newLine) =>
      replaceLines((currentLines) => {
        const otherLines = currentLines.filter((line) => line.productId !== newLine.productId);
        return isEmptyLine(newLine) ? otherLines : [...otherLines, newLine];
      }),
  };
}
