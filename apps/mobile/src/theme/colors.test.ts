import { colors, tones } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(darkColor, lightColor) {
  return (getLuminance(lightColor) + 0.05) / (getLuminance(darkColor) + 0.05);
}

test.each(Object.entries(tones))('%s text is readable on its fill', (_name, { text, fill }) => {
  expect(getContrast(text, fill)).toBeGreaterThanOrEqual(4.5);
});

test('muted text is readable on the page', () => {
  expect(getContrast(colors.textMuted, colors.page)).toBeGreaterThanOrEqual(4.5);
});

test('the outline of an unselected control is visible on a card', () => {
  expect(getContrast(colors.controlBorder, colors.card)).toBeGreaterThanOrEqual(3);
});
