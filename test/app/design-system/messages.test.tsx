import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppText } from '../../../src/design-system';
import {
  Composer,
  MessageBubble,
  MessageList,
  PhotoThumbnail,
  type ComposerProps,
} from '../../../src/view/elements/messages';

describe('MessageList', () => {
  function renderList(itemCount: number, unreadMarkerKey?: string) {
    render(
      <MessageList
        items={Array.from({ length: itemCount }, (_, index) => index)}
        getKey={String}
        getTimeMs={item => item}
        formatDay={timeMs => (timeMs < 2 ? 'Yesterday' : 'Today')}
        unreadMarkerKey={unreadMarkerKey}
        renderItem={item => <AppText>{`Message ${item}`}</AppText>}
      />,
    );
  }

  it('renders one separator per day', async () => {
    renderList(4);
    expect(await screen.findAllByText(/Yesterday|Today/)).toHaveLength(2);
  });

  it('renders the marker above the item with unreadMarkerKey', async () => {
    renderList(2, '1');
    await screen.findByText('Message 1');
    expect(screen.root).toHaveTextContent(/New messagesMessage 1/);
  });

  it('starts at the newest item of a long thread', async () => {
    renderList(200);
    expect(await screen.findByText('Message 199')).toBeOnTheScreen();
  });
});

describe('Composer', () => {
  function renderComposer(props: Partial<ComposerProps>) {
    render(
      <Composer
        text=""
        onChangeText={jest.fn()}
        onSend={jest.fn()}
        placeholder="Message"
        maxLength={5}
        {...props}
      />,
    );
  }

  it.each([
    ['whitespace', '  '],
    ['text longer than maxLength', '123456'],
  ])('disables Send for %s', (_description, text) => {
    renderComposer({ text });
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('names the limit when text is longer than maxLength', () => {
    renderComposer({ text: '123456' });
    expect(screen.getByRole('alert')).toHaveTextContent(/up to 5 characters/);
  });

  it('enables Send for empty text when canSendEmpty is true', () => {
    renderComposer({ canSendEmpty: true });
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('replaces Send with idleAction while text is empty', () => {
    renderComposer({ idleAction: <AppText>Record</AppText> });
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });
});

it('calls onRetry from a failed MessageBubble', () => {
  const onRetry = jest.fn();
  render(<MessageBubble variant="own" timeLabel="9:31" deliveryState="failed" onRetry={onRetry} />);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(onRetry).toHaveBeenCalledTimes(1);
});

it('opens PhotoViewer from a PhotoThumbnail', () => {
  render(<PhotoThumbnail uri="file:///photo.jpg" />);
  fireEvent.press(screen.getByRole('button', { name: 'Open photo' }));
  expect(screen.getByRole('button', { name: 'Close photo' })).toBeOnTheScreen();
});
