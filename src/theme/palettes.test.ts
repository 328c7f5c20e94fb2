import { BRAND_COLORS, GRADIENT_OPACITIES, PALETTES } from './palettes';

function parseColor(color) {
  if (color.startsWith('rgba')) return color.match(/[\d.]+/g).map(Number);
  return [...[1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16)), 1];
}

function blendColors(top, bottom, opacity = top[3]) {
  return [...[0, 1, 2].map((index) => top[index] * opacity + bottom[index] * (1 - opacity)), 1];
}

function getLuminance(color) {
  const [red, green, blue] = color.map((value) =>
    value / 255 <= 0.04045 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  const getColor = (name) => parseColor(PALETTES[scheme][name]);
  const gradientCenter = blendColors(
    parseColor(BRAND_COLORS.green),
    getColor('background'),
    GRADIENT_OPACITIES[scheme],
  );
  const backgrounds = [
    getColor('background'),
    getColor('surface'),
    getColor('accentTint'),
    gradientCenter,
    blendColors(getColor('cardFill'), gradientCenter),
  ];

  test.each(['text', 'secondaryText', 'accent', 'error'])(
    '%s reaches 4.5:1 on every background',
    (name) => {
      const ratios = backgrounds.map((background) => getContrastRatio(getColor(name), background));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each([
    ['onAccent', 'accent'],
    ['onErrorFill', 'errorFill'],
    ['onToastFill', 'toastFill'],
    ['text', 'bookmarkTint'],
  ])('%s reaches 4.5:1 on %s', (textName, fillName) => {
    expect(getContrastRatio(getColor(textName), getColor(fillName))).toBeGreaterThanOrEqual(4.5);
  });
});

test('the Home card’s secondary text reaches 4.5:1', () => {
  const ratio = getContrastRatio(
    parseColor(BRAND_COLORS.paleGreen),
    parseColor(BRAND_COLORS.green),
  );

  expect(ratio).toBeGreaterThanOrEqual(4.5);
});
