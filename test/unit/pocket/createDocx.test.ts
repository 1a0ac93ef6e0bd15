import { XMLValidator } from 'fast-xml-parser';
import { createDocx } from '../../../functions/src/pocket/createDocx';
import { readDocxParagraphs, readDocxParts } from '../../support/readDocx';

function createDocxWithText(text: string, title = 'Notes') {
  return createDocx({ title, blocks: [{ kind: 'paragraph', text }] });
}

it('writes the title and each block as a paragraph', async () => {
  const docx = await createDocx({
    title: 'Menu',
    blocks: [
      { kind: 'heading', text: 'Cakes' },
      { kind: 'bullet', text: 'Crème brûlée 🍮' },
    ],
  });
  expect(readDocxParagraphs(docx)).toEqual(['Menu', 'Cakes', 'Crème brûlée 🍮']);
});

it('keeps every part well-formed when the title and text contain markup', async () => {
  const markup = '</w:t> Fish & "chips" <b>';
  const parts = Object.values(readDocxParts(await createDocxWithText(markup, markup)));
  expect(new Set(parts.map(xml => XMLValidator.validate(xml)))).toEqual(new Set([true]));
});

it('removes the characters that XML forbids', async () => {
  const text = 'a\u0000b\u001bc\ud800d\uffff';
  expect(readDocxParagraphs(await createDocxWithText(text, text))).toEqual(['abcd', 'abcd']);
});
