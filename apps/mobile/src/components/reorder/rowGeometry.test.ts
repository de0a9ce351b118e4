import { clampDragOffset, computeRowMove, getRowShift } from './rowGeometry';

const ROW_HEIGHTS = [40, 100, 40, 40];

test.each([
  [0, 51, 0],
  [0, 52, 1],
  [0, 123, 2],
  [0, 1_000, 3],
  [3, -22, 2],
  [3, -92, 2],
  [3, -93, 1],
  [0, -1_000, 0],
])('row %d dragged by %d moves to index %d', (fromIndex, offset, expectedIndex) => {
  expect(computeRowMove(ROW_HEIGHTS, fromIndex, offset).toIndex).toBe(expectedIndex);
});

test.each([
  [-1_000, -41],
  [20, 20],
  [1_000, 82],
])('an offset of %d keeps the row inside the list at %d', (offset, expectedOffset) => {
  expect(clampDragOffset(ROW_HEIGHTS, 1, offset)).toBe(expectedOffset);
});

test.each([
  [1, 40, [0, 0, -101, 0]],
  [3, -110, [0, 41, 41, 0]],
])(
  'the rows that row %d passes at offset %d fill its space',
  (fromIndex, offset, expectedShifts) => {
    const move = computeRowMove(ROW_HEIGHTS, fromIndex, offset);
    expect(ROW_HEIGHTS.map((_height, index) => getRowShift(move, index))).toEqual(expectedShifts);
  },
);
