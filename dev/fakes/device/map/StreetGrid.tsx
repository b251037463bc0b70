import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { Path, Rect } from 'react-native-svg';
import { projectPoint, type Viewport } from './projection';

const BLOCK_DEGREES = 0.001;
const MIN_BLOCK_PIXELS = 20;
const BLOCKS_PER_AVENUE = 5;

const LIGHT_PALETTE = {
  land: '#E9EEF0',
  street: '#F9FBFB',
  avenue: '#FFFFFF',
  park: '#D0E7D0',
  buildings: '#E0E6EA',
};
const DARK_PALETTE = {
  land: '#23292C',
  street: '#2D3539',
  avenue: '#394348',
  park: '#22392C',
  buildings: '#1F2427',
};

interface GridLine {
  index: number;
  offset: number;
}

function listGridLines(originOffset: number, blockPixels: number, length: number): GridLine[] {
  const firstIndex = Math.floor(-originOffset / blockPixels) - 2;
  return Array.from({ length: Math.ceil(length / blockPixels) + 4 }, (_, step) => ({
    index: firstIndex + step,
    offset: originOffset + (firstIndex + step) * blockPixels,
  }));
}

/** A repeatable value from 0 to 1. */
function hashBlock(column: GridLine, row: GridLine): number {
  return Math.abs(Math.sin(column.index * 12.9898 + row.index * 78.233) * 43758.5453) % 1;
}

const isAvenue = (line: GridLine): boolean => line.index % BLOCKS_PER_AVENUE === 0;

/** An invented town that is fixed to the coordinates, so that it pans and zooms with the markers. */
export function StreetGrid({ viewport }: { viewport: Viewport }): ReactElement {
  const palette = useTheme().dark ? DARK_PALETTE : LIGHT_PALETTE;
  const { width, height, pixelsPerDegree } = viewport;
  const basePixels = BLOCK_DEGREES * pixelsPerDegree;
  const size = basePixels * 2 ** Math.max(0, Math.ceil(Math.log2(MIN_BLOCK_PIXELS / basePixels)));
  const origin = projectPoint(viewport, { latitude: 0, longitude: 0 });
  const columns = listGridLines(origin.x, size, width);
  const rows = listGridLines(origin.y, size, height);
  const blocks = columns.flatMap((column) =>
    rows.map((row) => ({ start: `M${column.offset} ${row.offset}`, hash: hashBlock(column, row) })),
  );
  const buildPath = (minHash: number, maxHash: number, shape: string): string =>
    blocks
      .filter(({ hash }) => hash >= minHash && hash < maxHash)
      .map(({ start }) => start + shape)
      .join('');
  const square = `h${size}v${size}h${-size}z`;
  const avenues = [
    ...columns.filter(isAvenue).map(({ offset }) => `M${offset} 0V${height}`),
    ...rows.filter(isAvenue).map(({ offset }) => `M0 ${offset}H${width}`),
  ];
  const streetWidth = Math.min(size / 11, 12);
  return (
    <>
      <Rect width={width} height={height} fill={palette.land} />
      <Path d={buildPath(0.3, 0.42, square)} fill={palette.buildings} />
      <Path d={buildPath(0.5, 0.56, square)} fill={palette.park} />
      <Path
        d={buildPath(0, 0.8, `h${size}`) + buildPath(0.24, 1, `v${size}`)}
        stroke={palette.street}
        strokeWidth={streetWidth}
        strokeLinecap="round"
      />
      <Path d={avenues.join('')} stroke={palette.avenue} strokeWidth={streetWidth * 2.2} />
    </>
  );
}
