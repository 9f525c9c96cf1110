import { fitFontScale, fitFontSize } from './figureSize';

describe('fitFontSize', () => {
  it('keeps the maximum size for a figure that fits', () => {
    expect(fitFontSize('A$79,561.89', 328, 42)).toBe(42);
  });

  it('reduces the size for a figure in the billions', () => {
    // 328 / (16 × 0.7 + 4 × 0.36) = 25.9
    expect(fitFontSize('US$12,345,678,901.23', 328, 42)).toBe(25);
  });
});

describe('fitFontScale', () => {
  it.each([
    ['a usual amount', '6 holdings · A$79,561.89', 2],
    ['text without a number', 'No rate', 2],
    // floor(296 / (16 × 0.7 + 4 × 0.36)) / 16 = 23 / 16
    ['an amount in the billions', '6 holdings · US$12,345,678,901.23', 1.4375],
    ['an amount that never fits', '1'.repeat(40), 1],
  ])('limits %s', (_name, text, expectedScale) => {
    expect(fitFontScale(text, 296, 16)).toBe(expectedScale);
  });
});
