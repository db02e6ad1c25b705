import { createLinkIndex, searchLinks } from '../../../src/lib/search/linkSearch';

const linkIndex = createLinkIndex([
  { title: 'Yalıkavak market', url: 'https://example.org/market' },
  { title: '"Gümüşlük" beach guide', url: 'https://coast.example/beach' },
  { title: 'Bitez', url: 'https://example.org/bitez' },
]);

const searchTitles = (query: string) => searchLinks(linkIndex, query).map(({ title }) => title);

test('a blank query returns every link in its original order', () => {
  expect(searchTitles(' ')).toEqual(['Yalıkavak market', '"Gümüşlük" beach guide', 'Bitez']);
});

test('words match in any order, whatever their case and accents', () => {
  expect(searchTitles('BEACH gumusluk')).toEqual(['"Gümüşlük" beach guide']);
});

test('a site name matches the URL', () => {
  expect(searchTitles('coast.example')).toEqual(['"Gümüşlük" beach guide']);
});

test('every word has to match', () => {
  expect(searchTitles('bitez market')).toEqual([]);
});
