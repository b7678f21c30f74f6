import { darkTheme, lightTheme, tones } from './theme';

const MINIMUM_CONTRAST_RATIO = 4.5;
const SURFACES = ['background', 'surface', 'surfaceVariant'];
const TONES = Object.values(tones);

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const TEXT_COLOR_PAIRS = [
  ...TONES,
  ...combineColors(['onSurface', ...TONES.map((tone) => tone.foreground)], SURFACES),
  ...combineColors(
    ['onSurface', 'onSurfaceVariant', 'primary'],
    TONES.map((tone) => tone.background),
  ),
  ...combineColors(['success', 'warning', 'error'], ['priceTint']),
  ...combineColors(['onOverlay'], ['navy', 'badge', 'banner', 'urgentTag', 'viewerBackground']),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'surface', background: 'onSurface' },
];

/** WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = Number.parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('every text color pair of the %s theme has a contrast of at least 4.5', (_name, { colors }) => {
  const failingPairs = TEXT_COLOR_PAIRS.filter(
    ({ foreground, background }) =>
      getContrastRatio(colors[foreground], colors[background]) < MINIMUM_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
