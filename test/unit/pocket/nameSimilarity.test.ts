import { findSimilarItem, isSameName } from '../../../functions/src/pocket/intakes/nameSimilarity';

const items = ['Oat milk 1 L', 'Oat milk 2 L', 'Soy milk 1 L', 'Vanilla syrup 750 ml'].map(
  name => ({
    name,
  }),
);

it('finds the item of a name with a misread letter', () => {
  expect(findSimilarItem('Vanila syrup 750ml', items)?.name).toBe('Vanilla syrup 750 ml');
});

it('does not match another size of the same product', () => {
  expect(findSimilarItem('Vanilla syrup 250 ml', items)).toBeUndefined();
});

it('does not match another product of the same size', () => {
  expect(findSimilarItem('Rice milk 1 L', items)).toBeUndefined();
});

it('does not choose between two equally similar items', () => {
  expect(findSimilarItem('Butter', [{ name: 'Butter' }, { name: 'BUTTER' }])).toBeUndefined();
});

it('treats names that differ in case, accents and spaces as the same', () => {
  expect(isSameName('CREME FRAICHE 1L', 'Crème fraîche 1 L')).toBe(true);
});

it('tells 1.5 L from 15 L', () => {
  expect(isSameName('Cola 1.5 L', 'Cola 15 L')).toBe(false);
});
