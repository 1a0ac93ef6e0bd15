import fc from 'fast-check';
import {
  getDotProduct,
  normalizeVector,
  parseVector,
  serializeVector,
} from '../../../functions/src/ai/faq/matching/vectors';

it('reads the direction of any vector back from its serialized form', () => {
  const component = fc.integer({ min: -1000, max: 1000 });
  const anyVector = fc
    .array(component, { minLength: 8, maxLength: 8 })
    .filter(vector => vector.some(value => value !== 0));
  fc.assert(
    fc.property(anyVector, vector => {
      const cosine = getDotProduct(parseVector(serializeVector(vector)), normalizeVector(vector));
      expect(cosine).toBeGreaterThan(0.999);
    }),
    { seed: 1 },
  );
});
