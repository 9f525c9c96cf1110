import { splitIntoBatches } from './batches';

describe('splitIntoBatches', () => {
  it.each([
    [1, [1]],
    [3, [3]],
    [5, [2, 3]],
    [10, [2, 2, 2, 2, 2]],
    [21, [2, 2, 2, 2, 2, 2, 2, 2, 2, 3]],
    [50, [5, 5, 5, 5, 5, 5, 5, 5, 5, 5]],
  ])('splits %i items into batches of %j', (itemCount, expectedSizes) => {
    const batches = splitIntoBatches(Array(itemCount).fill('item'));

    expect(batches.map((batch) => batch.length)).toEqual(expectedSizes);
  });

  it('keeps every item in order', () => {
    expect(splitIntoBatches([1, 2, 3, 4, 5, 6, 7]).flat()).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });
});
