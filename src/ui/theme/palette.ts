import darkTokens from '@fluentui-react-native/design-tokens-ios/dark/tokens-aliases.json';
import lightTokens from '@fluentui-react-native/design-tokens-ios/light/tokens-aliases.json';

/** `foreground` is readable on `background`, on the surface and on the canvas. */
export interface ColorPair {
  foreground: string;
  background: string;
}

export const LIGHT_PALETTE = {
  neutrals: {
    canvas: lightTokens.neutralBackgroundCanvas.rest,
    sheetCanvas: lightTokens.neutralBackgroundCanvas.rest,
    surface: lightTokens.neutralBackground2.rest,
    surfacePressed: lightTokens.neutralBackground2.selected,
    raisedSurface: lightTokens.neutralBackground2.rest,
    fillOnCanvas: lightTokens.neutralStencil1.rest,
    fillDisabled: 'rgba(0, 0, 0, 0.04)',
    text: lightTokens.neutralForeground1.rest,
    textSecondary: lightTokens.neutralForeground2.rest,
    textDisabled: lightTokens.neutralForeground3.rest,
    placeholder: '#707070',
    stroke: lightTokens.neutralStroke1.rest,
    divider: lightTokens.neutralStroke2.rest,
    scrim: 'rgba(0, 0, 0, 0.45)',
  },
  statuses: {
    neutral: { foreground: '#616161', background: lightTokens.neutralBackground5.rest },
    success: { foreground: '#107c10', background: '#e2f3e2' },
    warning: { foreground: '#b44708', background: '#ffede0' },
    danger: { foreground: '#c50f1f', background: '#fde7e9' },
  },
  tints: {
    blue: { foreground: '#004377', background: '#d0e7f8' },
    cornflower: { foreground: '#2c3c85', background: '#e1e6fc' },
    forest: { foreground: '#294903', background: '#dbebc7' },
    gold: { foreground: '#6c5700', background: '#fcefd3' },
    grape: { foreground: '#4c0d55', background: '#f2dcf5' },
    lavender: { foreground: '#3f3682', background: '#e7e4fb' },
    platinum: { foreground: '#3b4447', background: '#e4e9ea' },
    pumpkin: { foreground: '#712d09', background: '#f7dfd2' },
    teal: { foreground: '#00666d', background: '#cef3f5' },
  },
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  neutrals: {
    canvas: '#0a0a0a',
    sheetCanvas: '#141414',
    surface: darkTokens.neutralBackground2.rest,
    surfacePressed: darkTokens.neutralBackground3.rest,
    raisedSurface: darkTokens.neutralBackground4.rest,
    fillOnCanvas: darkTokens.neutralBackground3.rest,
    fillDisabled: 'rgba(255, 255, 255, 0.06)',
    text: darkTokens.neutralForeground1.rest,
    textSecondary: darkTokens.neutralForeground3.rest,
    textDisabled: '#858585',
    placeholder: '#999999',
    stroke: darkTokens.neutralStroke1.rest,
    divider: darkTokens.neutralStroke2.rest,
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  statuses: {
    neutral: { foreground: '#d6d6d6', background: darkTokens.neutralBackground4.rest },
    success: { foreground: '#5ec75a', background: '#0b320b' },
    warning: { foreground: '#faa06b', background: '#4a1e04' },
    danger: { foreground: '#e8838c', background: '#430a10' },
  },
  tints: {
    blue: { foreground: '#d0e7f8', background: '#004377' },
    cornflower: { foreground: '#e1e6fc', background: '#2c3c85' },
    forest: { foreground: '#dbebc7', background: '#294903' },
    gold: { foreground: '#fcefd3', background: '#6c5700' },
    grape: { foreground: '#f2dcf5', background: '#63276d' },
    lavender: { foreground: '#e7e4fb', background: '#3f3682' },
    platinum: { foreground: '#e4e9ea', background: '#3b4447' },
    pumpkin: { foreground: '#f7dfd2', background: '#712d09' },
    teal: { foreground: '#cef3f5', background: '#00666d' },
  },
};
