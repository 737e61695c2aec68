import {
  createPaths,
  findNearestPoint,
  getValueExtent,
  listTicks,
} from '@/components/ui/chartGeometry';

const POINTS_WITH_GAP = [
  { x: 0, y: 1 },
  { x: 1, y: 2 },
  { x: 2, y: null },
  { x: 4, y: 3 },
];

test('a missing value interrupts the line', () => {
  expect(createPaths(POINTS_WITH_GAP, 9).linePath).toBe('M0.0 1.0L0.0 1.0L1.0 2.0M4.0 3.0L4.0 3.0');
});

test('a touch in a gap selects the nearest value', () => {
  expect(findNearestPoint(POINTS_WITH_GAP, 2.1)).toEqual({ x: 1, y: 2 });
});

test('ticks are round and enclose the values', () => {
  expect(listTicks([820, 3050])).toEqual([0, 1000, 2000, 3000, 4000]);
});

test('a constant zero gets no negative axis', () => {
  expect(getValueExtent([{ x: 0, y: 0 }], 4)).toEqual([0, 4]);
});
