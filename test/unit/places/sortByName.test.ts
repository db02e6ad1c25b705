import { sortByName } from '../../../src/lib/places/sortByName';

test('Turkish sorts Ç after every C', () => {
  const entries = [{ name: { en: 'Çatal' } }, { name: { en: 'Demir' } }, { name: { en: 'Cennet' } }];
  expect(sortByName(entries, 'tr').map(({ name }) => name.en)).toEqual(['Cennet', 'Çatal', 'Demir']);
});

test('the order follows the translated name', () => {
  const entries = [{ name: { en: 'Beach', de: 'Strand' } }, { name: { en: 'Castle', de: 'Burg' } }];
  expect(sortByName(entries, 'de').map(({ name }) => name.de)).toEqual(['Burg', 'Strand']);
});
