import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useKeyboardHeight } from '../../platform/keyboard';
import { useRequiredContext } from '../../state/useRequiredContext';
import { MIN_TOUCH_SIZE, radius } from '../theme';
import { useAnnouncement } from '../useAnnouncement';

const DISPLAY_DURATION_MS = 8000;
/** Clears the tab bar, or a form's Save button. */
const BOTTOM_OFFSET = 64;

interface SnackbarAction {
  label: string;
  onPress: () => unknown;
}

type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);
const IsSnackbarVisibleContext = createContext(false);

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(ShowSnackbarContext);
}

export function useIsSnackbarVisible(): boolean {
  return use(IsSnackbarVisibleContext);
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [current, setCurrent] = useState<{
    id: number;
    message: string;
    action?: SnackbarAction;
  }>();
  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    setCurrent((previous) => ({ id: (previous?.id ?? 0) + 1, message, action }));
  }, []);
  const keyboardHeight = useKeyboardHeight();
  useAnnouncement(current?.message);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <IsSnackbarVisibleContext value={current !== undefined}>{children}</IsSnackbarVisibleContext>
      {current && (
        <Snackbar
          key={current.id}
          visible
          duration={DISPLAY_DURATION_MS}
          action={current.action && { ...current.action, contentStyle: styles.action }}
          onDismiss={() => setCurrent(undefined)}
          wrapperStyle={[styles.wrapper, { bottom: keyboardHeight + BOTTOM_OFFSET }]}
          style={styles.snackbar}
        >
          {current.message}
        </Snackbar>
      )}
    </ShowSnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: 560, alignSelf: 'center' },
  snackbar: { borderRadius: radius.control },
  action: { minHeight: MIN_TOUCH_SIZE },
});
