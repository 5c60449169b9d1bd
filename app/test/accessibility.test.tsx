import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, View } from 'react-native';

import { Notice } from '../src/ui/layout/Notice';
import { type ScreenStatus, ScreenStatusContext } from '../src/ui/layout/screenFrame';
import { Text } from '../src/ui/Text';
import { ThemeProvider } from '../src/ui/ThemeProvider';

describe('a notice', () => {
  /** Renders one notice while its screen passes through `statuses`. */
  function listAnnouncements(...statuses: ScreenStatus[]) {
    render(<View />);
    for (const status of statuses) {
      screen.rerender(
        <ScreenStatusContext value={status}>
          <Notice tone="info" message="Not synced" />
        </ScreenStatusContext>,
      );
    }
    return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
  }

  test('is not announced from a covered screen', () => {
    expect(listAnnouncements('covered')).toEqual([]);
  });

  test('is announced when its screen is first shown', () => {
    expect(listAnnouncements('covered', 'current')).toEqual(['Not synced']);
  });

  test('is not announced again on returning to its screen', () => {
    expect(listAnnouncements('current', 'covered', 'current')).toEqual(['Not synced']);
  });
});

test('mounted text gets more lines when the font scale grows', async () => {
  const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window });
  render(<Text numberOfLines={2}>River Trade</Text>, { wrapper: ThemeProvider });

  await act(async () => Dimensions.set({ window: { ...window, fontScale: 2 } }));

  expect(screen.getByText('River Trade')).toHaveProp('numberOfLines', 4);
});
