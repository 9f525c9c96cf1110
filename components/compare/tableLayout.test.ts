import { getTableLayout } from './tableLayout';

it('fits four columns on a 360-point screen', () => {
  // 68 + 4 × 71 + 8 = 360
  expect(getTableLayout(360, 1, 4)).toMatchObject({ labelWidth: 68, columnWidth: 71, gutter: 8 });
});

it('widens the columns past the screen at 200% text', () => {
  expect(getTableLayout(360, 2, 4)).toMatchObject({ labelWidth: 128, columnWidth: 140 });
});
