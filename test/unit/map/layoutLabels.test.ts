import { layoutLabels } from '../../../src/lib/map/layoutLabels';

const point = { x: 100, y: 100 };

test('a label with free space is centred on its point', () => {
  const [label] = layoutLabels([{ text: 'Bitez', point }], [], 34);
  expect({ x: label.x + label.width / 2, y: label.y + label.height / 2 }).toEqual(point);
});

test('a label moves below a marker on its point', () => {
  const [label] = layoutLabels([{ text: 'Bitez', point }], [point], 34);
  expect(label.y).toBeGreaterThanOrEqual(point.y + 17);
});

test('a later label keeps clear of an earlier one', () => {
  const [first, second] = layoutLabels(
    [
      { text: 'Bitez', point },
      { text: 'Gümbet', point },
    ],
    [],
    34,
  );
  expect(second.y).toBeGreaterThanOrEqual(first.y + first.height);
});

test('a label that is surrounded by markers is omitted', () => {
  const markerCenters = [60, 100, 140].flatMap((x) => [60, 100, 140].map((y) => ({ x, y })));
  expect(layoutLabels([{ text: 'Bitez', point }], markerCenters, 34)).toEqual([]);
});
