import fc from 'fast-check';
import { HERO_RING_OPACITY, selectLabelColor } from './brandColors';
import { createTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** The extremes, and the greys on each side of the switch from a white to a black label. */
const BOUNDARY_COLORS = ['#000000', '#ffffff', '#767676', '#777777', '#ffff00', '#0000ff'];

function parseChannels(color) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

function formatColor(channels) {
  return `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

/** WCAG 2.2's relative luminance, unrounded and independent of the theme's colour library. */
function computeLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function compositeColors(background, overlay, opacity) {
  const overlayChannels = parseChannels(overlay);
  return formatColor(
    parseChannels(background).map(
      (channel, index) => channel + (overlayChannels[index] - channel) * opacity,
    ),
  );
}

/** Both arguments map names to colours. Returns every combination. */
function combineColors(foregrounds, backgrounds) {
  return Object.entries(foregrounds).flatMap(([foregroundName, foreground]) =>
    Object.entries(backgrounds).map(([backgroundName, background]) => ({
      name: `${foregroundName} on ${backgroundName}`,
      contrast: computeContrast(foreground, background),
    })),
  );
}

function listUnreadablePairs(pairs) {
  return pairs.filter(({ contrast }) => Number.isNaN(contrast) || contrast < MIN_TEXT_CONTRAST);
}

function listBrandPairs({ colors, tints }) {
  const { brand, brandText, brandTint, canvas, surface, surfacePressed } = colors;
  const { onBrand, text, textSecondary } = colors;
  const notices = { dangerTint: tints.danger.background, warningTint: tints.warning.background };
  return [
    ...combineColors({ brandText }, { canvas, surface, surfacePressed, brandTint, ...notices }),
    ...combineColors({ text, textSecondary }, { brandTint }),
    ...combineColors({ onBrand }, { brand }),
  ];
}

function listHeaderPairs({ colors }) {
  const { header, headerThumb, headerTrack, onHeader, onHeaderThumb } = colors;
  return [
    ...combineColors({ onHeader }, { header, headerTrack }),
    ...combineColors({ onHeaderThumb }, { headerThumb }),
  ];
}

/** Sign-in's text scrolls over a gradient, and over as many as three translucent rings. */
function listSignInPairs({ colors: { heroStart, heroEnd, heroRing, onHero } }) {
  const ringOpacity = 1 - (1 - HERO_RING_OPACITY) ** 3;
  const ringsOnStart = compositeColors(heroStart, heroRing, ringOpacity);
  const ringsOnEnd = compositeColors(heroEnd, heroRing, ringOpacity);
  return combineColors({ onHero }, { heroStart, heroEnd, ringsOnStart, ringsOnEnd });
}

/** Lock's glow is heroStart over black. The warning line stays below the brightest part. */
function listLockPairs({ colors: { heroStart, text, warning } }) {
  return [
    ...combineColors({ text }, { upperGlow: compositeColors('#000000', heroStart, 0.67) }),
    ...combineColors({ warning }, { lowerGlow: compositeColors('#000000', heroStart, 0.45) }),
  ];
}

function assertReadableForAnyBrandColor(isDark, listPairs) {
  const channel = fc.noBias(fc.integer({ min: 0, max: 255 }));
  fc.assert(
    fc.property(fc.tuple(channel, channel, channel).map(formatColor), (brandColor) => {
      expect(listUnreadablePairs(listPairs(createTheme(isDark, brandColor)))).toEqual([]);
    }),
    { seed: 45, numRuns: 500, examples: BOUNDARY_COLORS.map((color) => [color]) },
  );
}

test('the contrast calculation gives the known ratio of #767676 on white', () => {
  expect(computeContrast('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

test('any brand colour keeps the text of Lock readable', () => {
  assertReadableForAnyBrandColor(true, listLockPairs);
});

describe.each([
  ['light', false],
  ['dark', true],
])('the %s theme', (_themeName, isDark) => {
  const theme = createTheme(isDark);
  const { colors, tints } = theme;
  const { canvas, surface, surfacePressed, raisedSurface, fillOnCanvas } = colors;
  const { text, textSecondary, placeholder, success, warning, danger } = colors;

  describe.each([
    ['buttons, links and notices', listBrandPairs],
    ['the header', listHeaderPairs],
    ['Sign-in', listSignInPairs],
  ])('keeps the text of %s readable', (_areaName, listPairs) => {
    test('with the default brand colour', () => {
      expect(listUnreadablePairs(listPairs(theme))).toEqual([]);
    });

    test('with any brand colour', () => {
      assertReadableForAnyBrandColor(isDark, listPairs);
    });
  });

  test('keeps neutral text readable on every neutral fill', () => {
    const fills = { canvas, surface, surfacePressed, raisedSurface, fillOnCanvas };

    expect(listUnreadablePairs(combineColors({ text, textSecondary }, fills))).toEqual([]);
  });

  test('keeps status text readable on the canvas and in rows', () => {
    const pairs = combineColors({ success, warning, danger }, { canvas, surface, surfacePressed });

    expect(listUnreadablePairs(pairs)).toEqual([]);
  });

  test.each(['neutral', 'success', 'warning', 'danger'])('keeps a %s notice readable', (tone) => {
    const pairs = combineColors({ text, textSecondary }, { [tone]: tints[tone].background });

    expect(listUnreadablePairs(pairs)).toEqual([]);
  });

  test.each(Object.keys(tints))('keeps the %s tint readable', (tint) => {
    const { foreground, background } = tints[tint];
    const pairs = combineColors({ foreground }, { background, canvas, surface });

    expect(listUnreadablePairs(pairs)).toEqual([]);
  });

  test('keeps a placeholder readable', () => {
    expect(computeContrast(placeholder, surface)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('keeps the label of a danger button readable', () => {
    const contrast = computeContrast(selectLabelColor(danger), danger);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
