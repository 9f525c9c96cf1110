import { fitFontSize } from './figureSize';

describe('fitFontSize', () => {
  it('keeps the maximum size for a figure that fits', () => {
    expect(fitFontSize('A$79,561.89', 328, 42)).toBe(42);
  });

  it('reduces the size for a figure in the billions', () => {
    // 328 / (16 × 0.7 + 4 × 0.36) = 25.9
    expect(fitFontSize('US$12,345,678,901.23', 328, 42)).toBe(25);
  });
});
