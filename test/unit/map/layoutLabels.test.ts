import { layoutLabels } from '../../../src/lib/map/layoutLabels';

const radius = 18;
const point = { x: 100, y: 100 };
const bitez = { text: 'Bitez', point };

test('a town with free space gets a dot on its point and a label under it', () => {
  const [label] = layoutLabels([bitez], []);
  expect(label).toMatchObject({ dot: point, x: point.x - label.width / 2, y: 105 });
});

test('a town under a marker gets a label that touches the marker, and no dot', () => {
  const [label] = layoutLabels([bitez], [{ x: 110, y: 105, radius }]);
  expect(label).toMatchObject({ x: 110 - label.width / 2, y: 105 + radius });
  expect(label.dot).toBeUndefined();
});

test('a label moves to a free side of its anchor', () => {
  const markers = [60, 100, 140].map((y) => ({ x: 100, y, radius }));
  expect(layoutLabels([bitez], markers)).toMatchObject([{ x: 120, y: 92, textAlign: 'left' }]);
});

test('of two towns under one marker, only the first is labelled', () => {
  const labels = layoutLabels([bitez, { text: 'Gümbet', point: { x: 110, y: 100 } }], [{ ...point, radius }]);
  expect(labels).toMatchObject([{ text: 'Bitez' }]);
});

test('a later label keeps clear of an earlier one', () => {
  const [first, second] = layoutLabels([bitez, { text: 'Gümbet', point: { x: 130, y: 100 } }], []);
  expect(second.y + second.height).toBeLessThanOrEqual(first.y);
});

test('a town under an earlier label is omitted', () => {
  const labels = layoutLabels([bitez, { text: 'Gümbet', point: { x: 100, y: 115 } }], []);
  expect(labels).toMatchObject([{ text: 'Bitez' }]);
});

test('a town that is surrounded by markers is omitted', () => {
  const markers = [60, 100, 140].flatMap((x) => [60, 100, 140].map((y) => ({ x, y, radius })));
  expect(layoutLabels([bitez], markers)).toEqual([]);
});
