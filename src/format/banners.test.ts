import { bannersOf } from './banners';

const flag = (kind, name, meaning = `Why ${name}.`) => ({
  kind,
  heading: `${kind} ${name}`,
  finding: `${name}.`,
  meaning,
  message: `${name}. ${meaning}`,
});

test('range flags share one banner, a line each, under the most serious kind', () => {
  expect(
    bannersOf([flag('checked', 'a', 'Same.'), flag('checked', 'b', 'Same.'), flag('published', 'c')]),
  ).toEqual([{ kind: 'published', heading: 'published c', lines: ['c. Why c.', 'a.', 'b. Same.'] }]);
});

test('limits that find no room join the last limit’s banner', () => {
  const limits = ['a', 'b', 'c'].map((name) => flag('limit', name));
  expect(bannersOf(limits).map(({ lines }) => lines.length)).toEqual([1, 1, 1]);
  expect(bannersOf([...limits, flag('checked', 'd')]).map(({ lines }) => lines)).toEqual([
    ['a. Why a.'],
    ['b. Why b.', 'limit c: c. Why c.'],
    ['d. Why d.'],
  ]);
});
