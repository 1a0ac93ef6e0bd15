import { getDocumentsPath } from '../../../contracts/pocket/models';
import { eraseDocumentsData } from '../../../functions/src/pocket/documents/eraseUserData';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { downloadFile } from '../../support/backend/media';
import { createTestShop, type TestShop } from '../../support/backend/testShop';
import { readDocxParagraphs } from '../../support/readDocx';

const documentId = 'document-1';
const content = { documentId, title: 'Menu ideas', text: 'Cakes\n- Lemon' };
let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
  await shop.callAction(shop.staff, 'saveDocument', content);
});

async function downloadParagraphs() {
  const { url } = await shop.callAction(shop.staff, 'getDocumentUrl', { documentId });
  return readDocxParagraphs(await downloadFile(url));
}

/** Returns the document paths and media keys in the documents collection. */
async function listStoredPaths() {
  const { documentsByPath, mediaKeys } = await shop.readStoredData();
  return [...Object.keys(documentsByPath), ...mediaKeys].filter(path =>
    path.startsWith(getDocumentsPath(shop.businessId)),
  );
}

it('stores a .docx with the title and one paragraph for each line', async () => {
  expect(await downloadParagraphs()).toEqual(['Menu ideas', 'Cakes', 'Lemon']);
});

it('replaces the document when its owner repeats the save', async () => {
  await shop.callAction(shop.staff, 'saveDocument', { ...content, text: 'Tarts' });
  expect(await downloadParagraphs()).toEqual(['Menu ideas', 'Tarts']);
});

it('rejects blank text', () =>
  expectRefusal(shop.callAction(shop.staff, 'saveDocument', { ...content, text: ' \n' }), {
    code: 'invalid_input',
  }));

it.each(['saveDocument', 'getDocumentUrl', 'deleteDocument'] as const)(
  'rejects %s from another member, even the owner of the business',
  action =>
    shop.expectNoWrites(() =>
      expectRefusal(shop.callAction(shop.owner, action, content), { code: 'forbidden' }),
    ),
);

it('deletes the record with its file', async () => {
  await shop.callAction(shop.staff, 'deleteDocument', { documentId });
  expect(await listStoredPaths()).toEqual([]);
});

it('accepts a repeated deleteDocument', async () => {
  await shop.callAction(shop.staff, 'deleteDocument', { documentId });
  await shop.callAction(shop.staff, 'deleteDocument', { documentId });
  expect(await listStoredPaths()).toEqual([]);
});

it("erases only the given user's documents", async () => {
  await shop.callAction(shop.manager, 'saveDocument', { ...content, documentId: 'kept' });
  await eraseDocumentsData(shop.context, shop.staff.id);
  const keptPath = `${getDocumentsPath(shop.businessId)}/kept`;
  expect(await listStoredPaths()).toEqual([keptPath, `${keptPath}/document.docx`]);
});
