import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import {
  AppText,
  Banner,
  FormScrollView,
  OverlayProvider,
  Sheet,
  TextField,
  Toggle,
} from '../../../src/design-system';
import { MessageBubble } from '../../../src/view/elements/messages';
import { listAnnouncements } from '../../support/app/announcements';

afterEach(() => jest.restoreAllMocks());

describe('announcements', () => {
  it("include a field's error with its label", () => {
    render(<TextField label="Name" error="Enter a name." />);
    expect(listAnnouncements()).toEqual(['Name: Enter a name.']);
  });

  it('include an error banner once', () => {
    render(<Banner tone="error" text="Wrong password." />);
    screen.rerender(<Banner tone="error" text="Wrong password." />);
    expect(listAnnouncements()).toEqual(['Wrong password.']);
  });

  it('include a delivery that fails', () => {
    render(<MessageBubble variant="own" timeLabel="9:00" deliveryState="pending" />);
    screen.rerender(<MessageBubble variant="own" timeLabel="9:00" deliveryState="failed" />);
    expect(listAnnouncements()).toEqual(['Not sent']);
  });

  it('omit a delivery that had failed before its bubble mounted', () => {
    render(<MessageBubble variant="own" timeLabel="9:00" deliveryState="failed" />);
    expect(listAnnouncements()).toEqual([]);
  });
});

describe('the screen behind a sheet on Android', () => {
  function createScreen(isSheetVisible: boolean) {
    return (
      <OverlayProvider>
        <AppText>Inbox</AppText>
        <Sheet isVisible={isSheetVisible} title="Colleagues" onClose={jest.fn()}>
          {null}
        </Sheet>
      </OverlayProvider>
    );
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(createScreen(true));
  });

  it('is hidden from TalkBack', () => {
    expect(screen.queryByText('Inbox')).toBeNull();
  });

  it('is accessible again after the sheet closes', () => {
    screen.rerender(createScreen(false));
    expect(screen.getByText('Inbox')).toBeOnTheScreen();
  });
});

it.each([
  [0.8, 2],
  [1, 2],
  [2, 4],
])('at fontScale %s gives numberOfLines 2 a limit of %s lines', (fontScale, expectedLineCount) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  render(<AppText numberOfLines={2}>Hannah Webb</AppText>);
  expect(screen.getByText('Hannah Webb')).toHaveProp('numberOfLines', expectedLineCount);
});

it('marks a Toggle as busy while isLoading is true', () => {
  render(<Toggle label="On duty" isOn={false} isLoading onChange={jest.fn()} />);
  expect(screen.getByRole('switch')).toBeBusy();
});

it('pads a FormScrollView by more than the bottom safe area', () => {
  const insets = { top: 0, right: 0, bottom: 48, left: 0 };
  render(
    <SafeAreaInsetsContext value={insets}>
      <FormScrollView />
    </SafeAreaInsetsContext>,
  );
  const { contentContainerStyle } = screen.UNSAFE_getByType(KeyboardAwareScrollView).props;
  expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBeGreaterThan(insets.bottom);
});
