import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import {
  ActionSheet,
  ListSkeleton,
  OverlayProvider,
  Sheet,
  useConfirm,
  useToast,
} from '../../../src/design-system';

afterEach(() => jest.restoreAllMocks());

describe('useConfirm', () => {
  function renderConfirm() {
    const { result } = renderHook(useConfirm, { wrapper: OverlayProvider });
    return function openDialog() {
      const onResult = jest.fn();
      act(() => {
        void result.current({ title: 'Delete this?', confirmLabel: 'Delete' }).then(onResult);
      });
      return onResult;
    };
  }

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press on %s to %s', async (name, expectedResult) => {
    const onResult = renderConfirm()();
    await act(async () => fireEvent.press(screen.getByRole('button', { name })));
    expect(onResult).toHaveBeenCalledWith(expectedResult);
  });

  it('resolves to false when a later dialog replaces it', async () => {
    const openDialog = renderConfirm();
    const onFirstResult = openDialog();
    openDialog();
    await act(async () => {});
    expect(onFirstResult).toHaveBeenCalledWith(false);
  });
});

describe('useToast', () => {
  function showToasts(...texts: string[]) {
    const { result } = renderHook(useToast, { wrapper: OverlayProvider });
    texts.forEach(text => act(() => result.current(text)));
  }

  it('shows only the latest toast', () => {
    showToasts('Booking saved', 'Booking cancelled');
    expect(screen.getByRole('alert')).toHaveTextContent('Booking cancelled');
  });

  it('announces the text to screen readers', () => {
    showToasts('Notice posted');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Notice posted');
  });
});

describe('Sheet', () => {
  it('renders no content while isVisible is false', () => {
    render(
      <Sheet isVisible={false} title="Colleagues" onClose={jest.fn()}>
        <ListSkeleton />
      </Sheet>,
    );
    expect(screen.queryByText('Colleagues')).toBeNull();
  });

  it('calls onClose for the Android back button', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    render(
      <Sheet isVisible title="Colleagues" onClose={onClose}>
        <ListSkeleton />
      </Sheet>,
    );
    addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

it('closes an ActionSheet before it runs the chosen option', () => {
  const calls: string[] = [];
  const options = [{ label: 'Camera', onPress: () => calls.push('onPress') }];
  render(
    <ActionSheet
      isVisible
      title="Attach"
      options={options}
      onClose={() => calls.push('onClose')}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Camera' }));
  expect(calls).toEqual(['onClose', 'onPress']);
});
