import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

export const WHITE = '#ffffff';
export const BLACK = '#000000';

export interface BrandColors {
  /** The fill of primary buttons. */
  brand: string;
  onBrand: string;
  brandText: string;
  brandTint: string;
  /** The gradient behind Sign-in. */
  heroStart: string;
  heroEnd: string;
  onHero: string;
}

interface BrandInput {
  brandColor: string;
  /** The starting point for brandText, and for the dark theme's fill. */
  accentColor: string;
  isDark: boolean;
  canvas: string;
  surface: string;
}

const MIX_STEP = 0.04;

export function mixColors(color: string, otherColor: string, otherRatio: number): string {
  return colord(color).mix(otherColor, otherRatio, 'rgb').toHex();
}

/** Either white or black always reaches 4.5:1. */
export function selectLabelColor(backgroundColor: string): string {
  return colord(WHITE).isReadable(backgroundColor) ? WHITE : BLACK;
}

/** Returns a variant of backgroundColor on which its label has more contrast. */
export function moveAwayFromLabel(backgroundColor: string, ratio: number): string {
  const oppositeColor = selectLabelColor(backgroundColor) === WHITE ? BLACK : WHITE;
  return mixColors(backgroundColor, oppositeColor, ratio);
}

/** Mixes as little of limitColor into color as reaches 4.5:1 on every background. */
function raiseContrast(color: string, limitColor: string, backgrounds: readonly string[]): string {
  for (let ratio = 0; ratio < 1; ratio += MIX_STEP) {
    const candidate = mixColors(color, limitColor, ratio);
    if (backgrounds.every((background) => colord(candidate).isReadable(background))) {
      return candidate;
    }
  }
  return limitColor;
}

export function deriveBrandColors(input: BrandInput): BrandColors {
  const { brandColor, accentColor, isDark, canvas, surface } = input;
  const { h, s } = colord(brandColor).toHsl();
  const brandTint = colord({ h, s: s * (isDark ? 0.75 : 0.9), l: isDark ? 17 : 95.5 }).toHex();
  const brandText = raiseContrast(accentColor, isDark ? WHITE : BLACK, [
    canvas,
    surface,
    brandTint,
  ]);
  // A fill that is too pale to stand out from the surface gives way to the readable variant.
  const brand = !isDark && colord(brandColor).contrast(surface) >= 1.5 ? brandColor : brandText;

  return {
    brand,
    onBrand: selectLabelColor(brand),
    brandText,
    brandTint,
    heroStart: brandColor,
    heroEnd: moveAwayFromLabel(brandColor, 0.48),
    onHero: selectLabelColor(brandColor),
  };
}
