import { colors, getTint } from '@/app/constants/theme';

const MIN_CONTRAST_RATIO = 4.5;

const FILLS = {
  ...colors,
  amberTint: getTint('amber').backgroundColor,
  blueTint: getTint('blue').backgroundColor,
  redTint: getTint('red').backgroundColor,
};

const TILE_TEXT_COLORS = ['text', 'dimmed', 'secondary', 'green', 'blue', 'red'];

/** Each row has a use, its fills from the bottom to the top, and the text colors drawn on them. */
const USES = [
  ['a screen', ['background'], ['text', 'secondary', 'amber', 'blue', 'red']],
  ['a tile, card or panel', ['surface'], [...TILE_TEXT_COLORS, 'amber']],
  ['a dragged tile, field or sheet', ['raised'], [...TILE_TEXT_COLORS, 'amber']],
  ['the selected planner day', ['control'], ['text', 'secondary', 'amber', 'green']],
  ['a secondary destructive button', ['control'], ['red']],
  ['the selected segment', ['selectedControl'], ['text']],
  ['a primary button', ['amber'], ['onAccent']],
  ['a destructive button', ['red'], ['onAccent']],
  ['a secondary button in a sheet', ['raised', 'border'], ['text']],
  ['a selected option', ['background', 'amberTint'], ['text', 'secondary', 'amber']],
  ['a wheel or an amber badge in a card', ['surface', 'amberTint'], ['amber']],
  ['a wheel in a sheet', ['raised', 'amberTint'], ['amber']],
  ['a blue badge', ['surface', 'blueTint'], ['blue']],
  ['the date badge of a dragged tile', ['raised', 'blueTint'], ['blue']],
  ['an information notice', ['background', 'blueTint'], ['text', 'blue']],
  ['an error notice', ['background', 'redTint'], ['text', 'red']],
];

/** Converts #RRGGBB or #RRGGBBAA to channels from 0 to 1. */
function parseColor(hex) {
  return hex.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

function compositeLayers(hexLayers) {
  return hexLayers.map(parseColor).reduce((bottom, top) => {
    const alpha = top[3] ?? 1;
    return bottom.map((channel, index) => top[index] * alpha + channel * (1 - alpha));
  });
}

/** Returns the relative luminance that WCAG 2 defines. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textHex, fillHexes) {
  const luminances = [[...fillHexes, textHex], fillHexes].map(compositeLayers).map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#FFFFFF', ['#000000'], 21],
  ['#777777', ['#FFFFFF'], 4.48],
  ['#FFFFFF', ['#000000', '#FFFFFF77'], 4.48],
])('getContrastRatio of %s on %j is %d', (textHex, fillHexes, expected) => {
  expect(getContrastRatio(textHex, fillHexes)).toBeCloseTo(expected);
});

describe.each(USES)('on %s', (_name, fillNames, textColorNames) => {
  test.each(textColorNames)('the color "%s" has a contrast of at least 4.5:1', (colorName) => {
    const fillHexes = fillNames.map((name) => FILLS[name]);

    expect(getContrastRatio(colors[colorName], fillHexes)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
