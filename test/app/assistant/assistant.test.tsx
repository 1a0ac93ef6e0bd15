import { screen } from '@testing-library/react-native';
import {
  getAssistantMessagesPath,
  getAssistantTasksPath,
  type AssistantMessage,
  type AssistantReply,
  type AssistantTask,
} from '../../../contracts/assistant/models';
import { staff } from '../../support/app/members';
import {
  applyChange,
  createTestApp,
  enterText,
  pressControl,
  type TestApp,
} from '../../support/app/testApp';

const COMPOSER_LABEL = 'Ask about flights';
const TASK: AssistantTask = {
  id: 'task-1',
  userId: staff.id,
  computerName: 'Back office laptop',
  description: 'Print the rota',
  action: 'Print 2 copies of rota.pdf',
  state: 'pending',
  result: null,
  createdAt: Date.now(),
  decidedAt: null,
  completedAt: null,
};

let app: TestApp;

beforeEach(async () => {
  app = createTestApp();
  await app.launchAppAs(staff);
  await pressControl(/^Assistant/, 'tab');
});

function putMessage(reply: Omit<AssistantReply, 'request'>, id = 'message-1', text = 'Hello') {
  const message: AssistantMessage = {
    id,
    text,
    reply: { ...reply, request: {} },
    sentAt: Date.now(),
  };
  app.backend.putDocuments(getAssistantMessagesPath(staff.id), message);
}

function putTask(fields: Partial<AssistantTask> = {}) {
  return applyChange(() =>
    app.backend.putDocuments(getAssistantTasksPath(staff.id), { ...TASK, ...fields }),
  );
}

async function sendText(text: string) {
  await enterText(COMPOSER_LABEL, text);
  await pressControl('Send');
}

describe('the chat', () => {
  it('sends a suggested prompt with one tap', async () => {
    await pressControl('Fly to Rome tomorrow');
    expect(app.backend.getActionInputs('askAssistant')).toMatchObject([
      { text: 'Fly to Rome tomorrow' },
    ]);
  });

  it('shows my message before the server answers', async () => {
    app.backend.handleAction('askAssistant', () => new Promise(() => {}));
    await sendText('to Lisbon');
    expect(await screen.findByText('to Lisbon')).toBeOnTheScreen();
  });

  it('shows my message once after the server has stored it', async () => {
    app.backend.handleAction('askAssistant', ({ messageId, text }) =>
      putMessage({ text: 'Where from?' }, messageId, text),
    );
    await sendText('to Lisbon');
    await screen.findByText('Where from?');
    expect(screen.getAllByText('to Lisbon')).toHaveLength(1);
  });

  it('keeps the typed text after a failure', async () => {
    app.backend.rejectAction('askAssistant', { code: 'unavailable' });
    await sendText('to Lisbon');
    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('to Lisbon');
  });

  describe('while offline', () => {
    beforeEach(async () => {
      await app.setOnline(false);
      await sendText('to Lisbon');
    });

    it('sends nothing', () => {
      expect(app.backend.getActionInputs('askAssistant')).toEqual([]);
    });

    it('disables Send', () => {
      expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    });

    it(`says "You're offline"`, () => {
      expect(screen.getByText("You're offline.")).toBeOnTheScreen();
    });

    it('keeps the typed text', () => {
      expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('to Lisbon');
    });
  });

  it('shows times that are local to each airport', async () => {
    const flight = {
      origin: 'JFK',
      destination: 'LHR',
      departAtMs: Date.parse('2027-03-03T23:30:00Z'),
      arriveAtMs: Date.parse('2027-03-04T06:30:00Z'),
      originTimeZone: 'America/New_York',
      destinationTimeZone: 'Europe/London',
      arrivalDayOffset: 1,
      stopCount: 0,
      priceMinor: 45500,
      currency: 'GBP',
    };
    await applyChange(() => putMessage({ text: '1 option.', flights: [flight] }));
    expect(
      await screen.findByLabelText('JFK 18:30 to LHR 06:30, +1 day, 7 h 00, Direct, £455.00'),
    ).toBeOnTheScreen();
  });

  it('is cleared after a confirmation', async () => {
    await applyChange(() => putMessage({ text: 'Where from?' }));
    await pressControl('Clear chat');
    await pressControl('Yes, clear it');
    expect(app.backend.getActionInputs('clearAssistantChat')).toEqual([{}]);
  });
});

describe('task approvals', () => {
  it('counts a pending task on the tab', async () => {
    await putTask();
    expect(await screen.findByRole('tab', { name: /^Assistant.*1/ })).toBeOnTheScreen();
  });

  it.each([
    [31, '31 waiting for you'],
    [101, '99+ waiting for you'],
  ])('describes %d pending tasks as "%s"', async (taskCount, expectedText) => {
    const tasks = Array.from({ length: taskCount }, (_, index) => ({ ...TASK, id: `t${index}` }));
    await applyChange(() => app.backend.putDocuments(getAssistantTasksPath(staff.id), ...tasks));
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("shows the computer's name and the exact action", async () => {
    await putTask();
    await pressControl(/Task approvals/);
    expect(await screen.findByText(TASK.action)).toBeOnTheScreen();
    expect(screen.getByText(/^Back office laptop/)).toBeOnTheScreen();
  });

  it.each([
    ['Approve', 'approved'],
    ['Reject', 'rejected'],
  ])('sends the decision of %s', async (label, decision) => {
    await putTask();
    await pressControl(/Task approvals/);
    await pressControl(label);
    expect(app.backend.getActionInputs('decideAssistantTask')).toEqual([
      { taskId: TASK.id, decision },
    ]);
  });

  it("shows the computer's report in the history", async () => {
    await putTask({ state: 'done', decidedAt: Date.now(), result: 'Printed 2 pages.' });
    await pressControl(/Task approvals/);
    await pressControl('History', 'radio');
    expect(await screen.findByText('Printed 2 pages.')).toBeOnTheScreen();
  });
});
