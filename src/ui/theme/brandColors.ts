import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import type { Palette } from './palette';

extend([a11yPlugin, mixPlugin]);

export const WHITE = '#ffffff';
export const BLACK = '#000000';

interface HeroColors {
  /** The gradient behind Sign-in. */
  heroStart: string;
  heroEnd: string;
  /** The rings around Sign-in's app mark, each drawn with HERO_RING_OPACITY. */
  heroRing: string;
  onHero: string;
}

export interface BrandColors extends HeroColors {
  /** The fill of primary buttons. */
  brand: string;
  onBrand: string;
  brandText: string;
  brandTint: string;
}

interface BrandInput {
  brandColor: string;
  /** The starting point for brandText, and for the dark theme's fill. */
  accentColor: string;
  isDark: boolean;
  palette: Palette;
}

type ColorPredicate = (color: string) => boolean;

export const HERO_RING_OPACITY = 0.035;

/** The combined opacity where all three rings overlap, rounded up. */
const MAX_RING_OPACITY = 0.11;
const MIN_ACCENT_SATURATION = 15;
const SEARCH_STEP = 0.02;

export function mixColors(color: string, otherColor: string, otherRatio: number): string {
  return colord(color).mix(otherColor, otherRatio, 'rgb').toHex();
}

/** Either white or black always reaches 4.5:1. */
export function selectLabelColor(backgroundColor: string): string {
  return isReadableOn(WHITE, backgroundColor) ? WHITE : BLACK;
}

/** Returns a variant of backgroundColor on which its label has more contrast. */
export function moveAwayFromLabel(backgroundColor: string, ratio: number): string {
  const oppositeColor = selectLabelColor(backgroundColor) === WHITE ? BLACK : WHITE;
  return mixColors(backgroundColor, oppositeColor, ratio);
}

function isReadableOn(foreground: string, ...backgrounds: string[]): boolean {
  return backgrounds.every((background) => colord(foreground).isReadable(background));
}

/** Returns getColor for the lowest ratio from 0 to 1 that satisfies predicate. */
function searchColor(getColor: (ratio: number) => string, predicate: ColorPredicate): string {
  for (let ratio = 0; ratio < 1; ratio += SEARCH_STEP) {
    const candidate = getColor(ratio);
    if (predicate(candidate)) {
      return candidate;
    }
  }
  return getColor(1);
}

/** Changes color as little as satisfies predicate, and keeps its hue and saturation. */
function shiftLightness(
  color: string,
  direction: 'lighten' | 'darken',
  predicate: ColorPredicate,
): string {
  return searchColor((ratio) => colord(color)[direction](ratio).toHex(), predicate);
}

function deriveHeroColors({ brandColor, isDark }: BrandInput): HeroColors {
  // The dark theme also draws heroStart behind Lock's white text.
  const heroStart = isDark
    ? shiftLightness(brandColor, 'darken', (color) => isReadableOn(WHITE, color))
    : brandColor;
  const onHero = selectLabelColor(heroStart);
  const heroRing = searchColor(
    (ratio) => mixColors(onHero, heroStart, ratio),
    (color) => isReadableOn(onHero, mixColors(heroStart, color, MAX_RING_OPACITY)),
  );
  return { heroStart, heroEnd: moveAwayFromLabel(heroStart, 0.48), heroRing, onHero };
}

function deriveBrandTint({ brandColor, isDark, palette }: BrandInput): string {
  const { h, s } = colord(brandColor).toHsl();
  const tint = colord({ h, s: s * (isDark ? 0.75 : 0.9), l: isDark ? 17 : 95.5 }).toHex();
  return shiftLightness(tint, isDark ? 'darken' : 'lighten', (color) =>
    isReadableOn(palette.neutrals.textSecondary, color),
  );
}

export function deriveBrandColors(input: BrandInput): BrandColors {
  const { brandColor, accentColor, isDark, palette } = input;
  const { canvas, surface, surfacePressed } = palette.neutrals;
  const { danger, warning } = palette.statuses;
  const brandTint = deriveBrandTint(input);
  const noticeFills = [brandTint, danger.background, warning.background];
  // A grey link or button would look disabled.
  const isGrey = colord(accentColor).toHsl().s < MIN_ACCENT_SATURATION;
  const initialColor = isGrey ? palette.neutrals.text : accentColor;
  const brandText = shiftLightness(initialColor, isDark ? 'lighten' : 'darken', (color) =>
    isReadableOn(color, canvas, surface, surfacePressed, ...noticeFills),
  );
  // A fill that is too pale to stand out from the surface gives way to the readable variant.
  const brand = !isDark && colord(brandColor).contrast(surface) >= 1.5 ? brandColor : brandText;

  return {
    brand,
    onBrand: selectLabelColor(brand),
    brandText,
    brandTint,
    ...deriveHeroColors(input),
  };
}
