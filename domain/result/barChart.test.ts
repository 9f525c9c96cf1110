import { createBarScale } from './barChart';

it.each([
  ['a loss left of the axis', ['-30', '10'], '-30', { axisPct: 75, startPct: 0, widthPct: 75 }],
  ['a gain right of the axis', ['-30', '10'], '10', { axisPct: 75, startPct: 75, widthPct: 25 }],
  ['all gains from the left edge', ['5', '10'], '5', { axisPct: 0, startPct: 0, widthPct: 50 }],
  [
    'all losses from the right edge',
    ['-5', '-10'],
    '-5',
    { axisPct: 100, startPct: 50, widthPct: 50 },
  ],
  ['all zeros as a centred axis', ['0', '0'], '0', { axisPct: 50, startPct: 50, widthPct: 0 }],
  [
    'a tiny value at the minimum width',
    ['100', '0.01'],
    '0.01',
    { axisPct: 0, startPct: 0, widthPct: 1 },
  ],
])('draws %s', (_name, values, value, expectedBar) => {
  expect(createBarScale(values)(value)).toEqual(expectedBar);
});

it('keeps a widened bar inside the plot', () => {
  expect(createBarScale(['-100', '0.01'])('0.01')).toMatchObject({ startPct: 99, widthPct: 1 });
});
