import { describe, expect, test } from 'vitest';
import { darkColors, lightColors, tones } from './colors';

/** WCAG 2 relative luminance. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors = ['onSurface', 'onSurfaceVariant', 'onPrimaryContainer', 'success', 'warning', 'error'];
const colorPairs = [
  ...Object.values(tones).map((tone) => [tone.foreground, tone.background]),
  ...['surface', 'background'].flatMap((background) => textColors.map((color) => [color, background])),
  ['onHero', 'heroEnd'],
  ['onError', 'error'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_name, colors) => {
  test.each(colorPairs)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
