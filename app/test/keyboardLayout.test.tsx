import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from '../src/ui/layout/ScreenFooter';
import { ScreenFrameContext } from '../src/ui/layout/screenFrame';
import { Dialog } from '../src/ui/overlays/Dialog';
import { SnackbarProvider, useSnackbar } from '../src/ui/overlays/Snackbar';

const HOME_BAR_HEIGHT = 34;
const TAB_BAR_HEIGHT = 96;
const KEYBOARD_HEIGHT = 336;

function openKeyboard(height: number) {
  (useKeyboardState as jest.Mock).mockImplementation((select) => select({ height }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .mocked(useSafeAreaInsets)
    .mockReturnValue({ top: 0, right: 0, left: 0, bottom: HOME_BAR_HEIGHT });
});

describe('a dialog', () => {
  /** The style of the outermost view that Paper draws the dialog with; iOS has two. */
  function layOutDialog(layout: { width: number; height: number }) {
    render(
      <Dialog layout="fill" title="Games" actions={null} onDismiss={jest.fn()}>
        {null}
      </Dialog>,
    );
    fireEvent(screen.getByTestId('modal'), 'layout', { nativeEvent: { layout } });
    return StyleSheet.flatten(screen.getAllByTestId(/^modal-surface/)[0]?.props.style);
  }

  test('fits the space above the keyboard', () => {
    expect(layOutDialog({ width: 390, height: 400 }).height).toBeLessThan(400);
  });

  test('does not stretch across a tablet', () => {
    expect(layOutDialog({ width: 1024, height: 768 }).width).toBe(480);
  });
});

describe('a footer', () => {
  /** How far KeyboardStickyView moves the footer up. */
  function measureLift(keyboardHeight: number, hasTabBarBelow: boolean) {
    openKeyboard(keyboardHeight);
    render(
      <TabBarLayoutContext value={{ width: 390, height: TAB_BAR_HEIGHT }}>
        <ScreenFrameContext value={{ hasTabBarBelow, isListPane: false }}>
          <ScreenFooter />
        </ScreenFrameContext>
      </TabBarLayoutContext>,
    );
    return keyboardHeight - screen.root.props.offset.opened;
  }

  test('above the home bar rises to the top of the keyboard', () => {
    expect(measureLift(KEYBOARD_HEIGHT, false)).toBe(KEYBOARD_HEIGHT - HOME_BAR_HEIGHT);
  });

  test('above the tab bar rises to the top of the keyboard', () => {
    expect(measureLift(KEYBOARD_HEIGHT, true)).toBe(KEYBOARD_HEIGHT - TAB_BAR_HEIGHT);
  });

  test('does not move for a keyboard of height 0', () => {
    expect(measureLift(0, false)).toBe(0);
  });
});

test('a snackbar is shown above the keyboard', () => {
  function SaveButton() {
    const showSnackbar = useSnackbar();
    return <Button title="Save" onPress={() => showSnackbar("Couldn't save")} />;
  }
  openKeyboard(KEYBOARD_HEIGHT);
  render(<SaveButton />, { wrapper: SnackbarProvider });

  fireEvent.press(screen.getByRole('button'));

  const { bottom } = StyleSheet.flatten(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle);
  expect(bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});
