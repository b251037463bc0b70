import { lightColors } from '../styles/colors';

const SPOKE_COUNT = 16;

function buildSpoke(index: number): string {
  const fill = index % 2 === 0 ? lightColors.onHero : lightColors.markYellow;
  return `<path d="M50 15 55 31 50 42 45 31Z" fill="${fill}" transform="rotate(${(index * 360) / SPOKE_COUNT} 50 50)"/>`;
}

/** Carreta's mark, the painted wheel of an oxcart. `npm run icons` derives the icon and splash images from it. */
export const WHEEL_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
<circle cx="50" cy="50" r="50" fill="${lightColors.onHero}"/>
<circle cx="50" cy="50" r="44" fill="${lightColors.markOrange}"/>
${Array.from({ length: SPOKE_COUNT }, (_, index) => buildSpoke(index)).join('')}
<circle cx="50" cy="50" r="12.5" fill="${lightColors.heroStart}" stroke="${lightColors.onHero}" stroke-width="3"/>
</svg>`;
