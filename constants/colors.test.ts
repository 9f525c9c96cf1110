import { colors, getTint, toneColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function parseChannels(color) {
  return color.match(/[0-9a-f]{2}/gi).map((byte) => parseInt(byte, 16) / 255);
}

function compositeOver(translucentColor, ground) {
  const alpha = parseChannels(translucentColor)[3];
  const topChannels = parseChannels(translucentColor);
  return parseChannels(ground).map(
    (channel, index) => topChannels[index] * alpha + channel * (1 - alpha),
  );
}

// Relative luminance and contrast ratio as defined by WCAG 2.2.
function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor, groundChannels) {
  const luminances = [parseChannels(textColor), groundChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combine(firstValues, secondValues) {
  return firstValues.flatMap((first) => secondValues.map((second) => [first, second]));
}

const tones = Object.keys(toneColors);

describe('text contrast', () => {
  it('measures 21 for white on black', () => {
    expect(calculateContrast('#FFFFFF', parseChannels('#000000'))).toBeCloseTo(21);
  });

  it.each(
    combine(tones, ['background', 'tabBar', 'sheet', 'card', 'raised', 'divider', 'aiPanel']),
  )('is sufficient for the %s tone on %s', (tone, ground) => {
    expect(
      calculateContrast(toneColors[tone], parseChannels(colors[ground])),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(combine(tones, ['background', 'sheet', 'card']))(
    'is sufficient for the %s tone on its tint over %s',
    (tone, ground) => {
      const tintedGround = compositeOver(getTint(tone), colors[ground]);

      expect(calculateContrast(toneColors[tone], tintedGround)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  it.each([
    ['onActionFill', 'actionFill'],
    ['textPrimary', 'aiFill'],
    ['textPrimary', 'aiFillDark'],
    ['placeholder', 'card'],
    ['placeholder', 'raised'],
  ])('is sufficient for %s on %s', (text, ground) => {
    expect(calculateContrast(colors[text], parseChannels(colors[ground]))).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

describe('getTint', () => {
  it('pads a small alpha to two hexadecimal digits', () => {
    expect(getTint('gain', 0.04)).toBe('#34D3990a');
  });
});
