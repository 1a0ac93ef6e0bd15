import { screen } from '@testing-library/react-native';
import { getDocumentsPath, type HandwrittenDocument } from '../../../contracts/pocket/models';
import { getButtonAboveKeyboard } from '../../support/app/keyboard';
import { business, staff } from '../../support/app/members';
import { createTestApp, enterText, pressControl, type TestApp } from '../../support/app/testApp';

const page = { text: 'Menu ideas\nIced matoha', uncertainWords: ['matoha'] };
let app: TestApp;

beforeEach(async () => {
  app = createTestApp();
  app.backend.handleAction('extractHandwriting', () => page);
  await app.launchAppAs(staff);
});

describe('the editor', () => {
  async function capturePage() {
    await pressControl(/Pocket/, 'tab');
    await pressControl(/^Handwriting/);
    await pressControl('Choose a photo');
  }

  it('lists an uncertain word until it is corrected', async () => {
    await capturePage();
    expect(screen.getByText('1 word to check: matoha')).toBeOnTheScreen();
    await enterText('Text', 'Iced matcha');
    expect(screen.queryByText(/to check/)).toBeNull();
  });

  it('saves the edited text under the heading of the page', async () => {
    await capturePage();
    await enterText('Text', 'Iced matcha');
    await pressControl('Save as document');
    expect(app.backend.getActionInputs('saveDocument')).toMatchObject([
      { title: 'Menu ideas', text: 'Iced matcha' },
    ]);
  });

  it('keeps the text after a failed save', async () => {
    app.backend.rejectAction('saveDocument', { code: 'unavailable' });
    await capturePage();
    await pressControl('Save as document');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Iced matoha');
  });

  it('keeps "Save as document" above the keyboard', async () => {
    await capturePage();
    expect(getButtonAboveKeyboard('Save as document')).toBeOnTheScreen();
  });

  it('asks before leaving unsaved text', async () => {
    await capturePage();
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps no copy of the photo on the phone', async () => {
    await capturePage();
    expect(app.device.files.sourcesByPath.size).toBe(0);
  });

  it('says that a photo is blank', async () => {
    app.backend.rejectAction('extractHandwriting', { code: 'no_text_found' });
    await capturePage();
    expect(screen.getByText(/There is no writing in that photo/)).toBeOnTheScreen();
  });

  it('asks for another photo on Retry after a blank one', async () => {
    app.backend.rejectAction('extractHandwriting', { code: 'no_text_found' });
    await capturePage();
    await pressControl('Retry');
    expect(screen.getByText('Try another photo')).toBeOnTheScreen();
  });

  it('keeps text that is typed between a failure and Retry', async () => {
    app.backend.rejectAction('extractHandwriting', { code: 'internal' });
    await capturePage();
    await enterText('Text', 'Typed');
    app.backend.handleAction('extractHandwriting', () => page);
    await pressControl('Retry');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue(`Typed\n\n${page.text}`);
  });
});

describe('a saved document', () => {
  const savedDocument: HandwrittenDocument = {
    id: 'document-1',
    ownerId: staff.id,
    state: 'saved',
    title: 'Rota 12/01',
    text: 'Ben opens',
    docKey: 'key',
    savedAt: Date.now(),
  };
  const expectedFile = expect.objectContaining({ name: 'Rota 12 01.docx' });

  beforeEach(async () => {
    app.backend.putDocuments(getDocumentsPath(business.id), savedDocument);
    app.backend.handleAction('getDocumentUrl', () => ({ url: 'https://media.example/docx' }));
    await pressControl(/Pocket/, 'tab');
    await pressControl(/^Rota/);
  });

  it('is shared as a .docx that is named after its title', async () => {
    await pressControl('Share');
    expect(app.device.files.shareFile).toHaveBeenCalledWith(expectedFile);
  });

  it('opens in the share sheet if the phone has no viewer', async () => {
    app.device.files.openFile.mockRejectedValue(new Error('No viewer'));
    await pressControl('Open');
    expect(app.device.files.shareFile).toHaveBeenCalledWith(expectedFile);
  });

  it('is deleted only after confirmation', async () => {
    await pressControl('Delete document');
    expect(app.backend.getActionInputs('deleteDocument')).toEqual([]);
    await pressControl('Delete');
    expect(app.backend.getActionInputs('deleteDocument')).toEqual([{ documentId: 'document-1' }]);
  });
});
