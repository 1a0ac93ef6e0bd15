import { screen } from '@testing-library/react-native';
import { AppError } from '../../../contracts/errors';
import { MAX_PHOTO_BYTES } from '../../../contracts/media';
import {
  getStockIntakesPath,
  type ScannedLine,
  type ScannedPage,
} from '../../../contracts/pocket/models';
import { sampleImage } from '../../support/app/device/pickers';
import { getButtonAboveKeyboard } from '../../support/app/keyboard';
import { business, colleague, staff } from '../../support/app/members';
import { createTestApp, enterText, pressControl, type TestApp } from '../../support/app/testApp';

const oatMatch = { stockItemId: 'oat', name: 'Oat milk', sku: 'OAT-1L' };
const oatLine: ScannedLine = {
  name: 'Oat milk',
  quantityMilli: 24_000,
  unitCostMinor: 115,
  uncertainFields: [],
  match: oatMatch,
};
const syrupLine: ScannedLine = { name: 'Syrup', quantityMilli: 3000, uncertainFields: [] };
let app: TestApp;

beforeEach(() => {
  app = createTestApp();
  app.backend.handleAction('createIntakePhotoUpload', () => ({
    target: { url: 'https://media.example/upload', headers: {} },
  }));
  app.backend.handleAction('postIntake', () => ({ wasAlreadyPosted: false }));
});

async function startScan() {
  await app.launchAppAs(staff);
  await pressControl(/Pocket/, 'tab');
  await pressControl('Scan a saved photo');
}

async function scanLines(lines: ScannedLine[], fields: Partial<ScannedPage> = {}) {
  app.backend.handleAction('extractLineItems', () => ({ lines, ...fields }));
  await startScan();
}

async function postAndGetLines() {
  await pressControl('Add to stock');
  return app.backend.getActionInputs('postIntake').at(-1)?.lines;
}

describe('the review table', () => {
  it('disables posting while a line is unmatched', async () => {
    await scanLines([oatLine, syrupLine]);
    expect(screen.getByRole('button', { name: 'Add to stock' })).toBeDisabled();
  });

  it('keeps "Add to stock" above the keyboard', async () => {
    await scanLines([oatLine]);
    expect(getButtonAboveKeyboard('Add to stock')).toBeOnTheScreen();
  });

  it('does not post a skipped line', async () => {
    await scanLines([oatLine, syrupLine]);
    await pressControl('Skip Syrup');
    expect(await postAndGetLines()).toMatchObject([{ stockItemId: 'oat' }]);
  });

  it('posts a line to the item that the user matched it to', async () => {
    app.backend.handleAction('searchStockMatches', () => [oatMatch]);
    await scanLines([syrupLine]);
    await pressControl('Match Syrup');
    await pressControl(/OAT-1L/);
    expect(await postAndGetLines()).toMatchObject([{ name: 'Syrup', stockItemId: 'oat' }]);
  });

  it('adds a line as a new item when the search finds no match', async () => {
    app.backend.handleAction('searchStockMatches', () => []);
    await scanLines([syrupLine]);
    await pressControl('Match Syrup');
    await pressControl('Add as a new item');
    expect(screen.getByText('New item')).toBeOnTheScreen();
  });

  it('posts a wrongly matched line as a new item', async () => {
    await scanLines([oatLine]);
    await pressControl(/^Oat milk/);
    await pressControl(/Change/);
    await pressControl('Add as new: Oat milk');
    expect((await postAndGetLines())?.map(line => line.stockItemId)).toEqual([undefined]);
  });

  it('posts a quantity that was typed with a decimal comma', async () => {
    await scanLines([oatLine]);
    await pressControl(/^Oat milk/);
    await enterText('Quantity', '1,5');
    await pressControl('Save line');
    expect(await postAndGetLines()).toMatchObject([{ quantityMilli: 1500, unitCostMinor: 115 }]);
  });

  it('does not post a deleted line', async () => {
    await scanLines([oatLine, syrupLine]);
    await pressControl(/^Syrup/);
    await pressControl('Delete line');
    await pressControl('Delete');
    expect(await postAndGetLines()).toHaveLength(1);
  });

  it('marks an uncertain quantity until the user changes it', async () => {
    await scanLines([{ ...oatLine, uncertainFields: ['quantity'] }]);
    expect(screen.getByText('Check quantity')).toBeOnTheScreen();
    await pressControl('One more Oat milk');
    expect(screen.queryByText('Check quantity')).toBeNull();
  });

  it('shows the printed total if the lines do not add up to it', async () => {
    await scanLines([oatLine], { totalMinor: 3000 });
    expect(screen.getByText("The note's total is £30.00")).toBeOnTheScreen();
  });

  it('appends the lines of a further page', async () => {
    await scanLines([oatLine]);
    await pressControl('Add a page');
    await pressControl('Choose a photo');
    expect(await postAndGetLines()).toHaveLength(2);
  });

  it('keeps the edits after a restart', async () => {
    await scanLines([oatLine], { supplierName: 'Valley Dairy' });
    await pressControl('One more Oat milk');
    await app.launchApp();
    await pressControl(/Pocket/, 'tab');
    await pressControl(/Valley Dairy delivery/);
    expect(screen.getByText('25')).toBeOnTheScreen();
  });

  it('deletes the photo of a discarded scan', async () => {
    await scanLines([oatLine]);
    await pressControl('Discard scan');
    await pressControl('Discard');
    expect(app.device.files.sourcesByPath.size).toBe(0);
  });
});

describe('a failed extraction', () => {
  it('says that a photo is blank', async () => {
    app.backend.rejectAction('extractLineItems', { code: 'no_text_found' });
    await startScan();
    expect(screen.getByText(/There is no writing in that photo/)).toBeOnTheScreen();
  });

  it('replaces a blank photo on Retry', async () => {
    app.backend.rejectAction('extractLineItems', { code: 'no_text_found' });
    await startScan();
    app.backend.handleAction('extractLineItems', () => ({ lines: [oatLine] }));
    await pressControl('Retry');
    await pressControl('Choose a photo');
    await pressControl('Add to stock');
    expect(app.backend.getActionInputs('postIntake')[0]?.pageIds).toHaveLength(1);
  });

  it('sends the same photo again after an engine failure', async () => {
    app.backend.rejectAction('extractLineItems', { code: 'internal' });
    await startScan();
    app.backend.handleAction('extractLineItems', () => ({ lines: [oatLine] }));
    await pressControl('Retry');
    expect(screen.getByText('Oat milk')).toBeOnTheScreen();
  });

  it('lists the scan as not read yet', async () => {
    app.backend.rejectAction('extractLineItems', { code: 'internal' });
    await startScan();
    await pressControl('Back');
    expect(await screen.findByText(/^Not read yet/)).toBeOnTheScreen();
  });

  it('lets the user type a line, which is then matched', async () => {
    app.backend.rejectAction('extractLineItems', { code: 'internal' });
    app.backend.handleAction('findStockMatch', () => ({ match: oatMatch }));
    await startScan();
    await pressControl('Add a line');
    await enterText('Name', 'oat milk');
    await enterText('Quantity', '2');
    await pressControl('Add line');
    expect(await postAndGetLines()).toMatchObject([{ stockItemId: 'oat', quantityMilli: 2000 }]);
  });

  it('refuses a photo over the size limit on the phone', async () => {
    const byteCount = MAX_PHOTO_BYTES + 1;
    app.device.imagePicker.pickImage.mockResolvedValue({ ...sampleImage, byteCount });
    await startScan();
    expect(screen.getByText('A photo can be up to 10 MB.')).toBeOnTheScreen();
  });
});

describe('posting', () => {
  it('reuses the intake id after a failure', async () => {
    await scanLines([oatLine]);
    app.backend.rejectAction('postIntake', { code: 'unavailable' });
    await pressControl('Add to stock');
    await pressControl('Add to stock');
    const [first, second] = app.backend.getActionInputs('postIntake');
    expect(second).toMatchObject({ intakeId: first?.intakeId });
  });

  it('sends nothing while offline', async () => {
    await scanLines([oatLine]);
    await app.setOnline(false);
    expect(await postAndGetLines()).toBeUndefined();
  });

  it(`says "You're offline" while offline`, async () => {
    await scanLines([oatLine]);
    await app.setOnline(false);
    await pressControl('Add to stock');
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('opens the posted intake', async () => {
    app.backend.handleAction('postIntake', ({ intakeId }) => {
      const lines = [{ ...oatMatch, quantityMilli: 24_000 }];
      const intake = { id: intakeId, lines, sourceImageKeys: [], postedBy: staff.id, postedAt: 1 };
      app.backend.putDocuments(getStockIntakesPath(business.id), intake);
      return { wasAlreadyPosted: false };
    });
    await scanLines([oatLine]);
    await pressControl('Add to stock');
    expect(await screen.findByText('Added to stock by Ben Okafor')).toBeOnTheScreen();
  });

  it.each([
    ['Add again', [false, true]],
    ["Don't add", [false]],
  ])('applies the answer "%s" to "Already added?"', async (answer, expectedConfirmations) => {
    await scanLines([oatLine]);
    app.backend.handleAction('postIntake', ({ isDuplicateConfirmed }) => {
      if (!isDuplicateConfirmed) {
        throw new AppError({ code: 'duplicate_intake', postedBy: colleague.id, postedAtMs: 1 });
      }
      return { wasAlreadyPosted: false };
    });
    await pressControl('Add to stock');
    expect(screen.getByText(/^Priya Shah added the same lines/)).toBeOnTheScreen();
    await pressControl(answer);
    const inputs = app.backend.getActionInputs('postIntake');
    expect(inputs.map(input => input.isDuplicateConfirmed)).toEqual(expectedConfirmations);
  });
});
