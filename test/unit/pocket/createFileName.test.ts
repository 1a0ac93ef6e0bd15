import fc from 'fast-check';
import { createFileName } from '../../../src/shared/utils/createFileName';

it.each([
  ['Rota 12/01: "final"', 'Rota 12 01 final.docx'],
  ['../../notes', 'notes.docx'],
  ['???', 'Document.docx'],
  ['é'.repeat(200), `${'é'.repeat(60)}.docx`],
])('creates a safe file name from the title %j', (title, expectedName) => {
  expect(createFileName(title, 'docx')).toBe(expectedName);
});

it('creates a valid file name from any title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), title => {
      const fileName = createFileName(title, 'docx');
      expect(fileName).toMatch(/^[^./\\][^/\\]*\.docx$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
