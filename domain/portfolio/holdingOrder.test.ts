import { moveHoldingId } from './holdingOrder';

it.each([
  [0, ['b', 'a', 'c']],
  [2, ['a', 'c', 'b']],
  [-1, ['b', 'a', 'c']],
  [9, ['a', 'c', 'b']],
])('moves an id to index %d', (index, expected) => {
  expect(moveHoldingId(['a', 'b', 'c'], 'b', index)).toEqual(expected);
});
