/** The distance matrix of a TSPLIB file of type EUC_2D: Euclidean distances rounded to integers. */
export function parseTsplibMatrix(text: string): number[][] {
  const points = [...text.matchAll(/^\s*\d+\s+([\d.e+-]+)\s+([\d.e+-]+)\s*$/gm)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
  return points.map((from) => points.map((to) => Math.round(Math.hypot(from.x - to.x, from.y - to.y))));
}

export function calculateTourLength(matrix: readonly (readonly number[])[], tour: readonly number[]): number {
  return tour.reduce((length, stop, index) => length + (matrix[stop]?.[tour.at(index - 1) ?? 0] ?? 0), 0);
}
