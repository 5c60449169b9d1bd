import { type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAware } from '../../platform/keyboard';
import { Row } from '../layout/Row';
import { ScreenStatusContext } from '../layout/screenFrame';
import { Text } from '../Text';
import { radius, spacing } from '../theme';
import { useFocusScope } from '../useFocusScope';

const WIDTH_FRACTION = 0.92;
const MAX_WIDTH = 480;
const FILL_HEIGHT = 640;

interface DialogProps {
  title: string;
  onDismiss: () => void;
  /** Buttons, the confirming one last. */
  actions: ReactNode;
  /** `column` scrolls, with margins. `fill` takes the available height, for a list. */
  layout?: 'column' | 'fill';
  children: ReactNode;
}

/**
 * Open while mounted. It sits in a native `Modal` rather than Paper's `Portal`, which would neither
 * trap focus nor pass the screen's contexts through.
 */
export function Dialog({
  title,
  onDismiss,
  actions,
  layout = 'column',
  children,
}: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [availableSize, setAvailableSize] = useState<{ width: number; height: number }>(
    useWindowDimensions(),
  );
  const maxHeight = availableSize.height - insets.top - insets.bottom - 2 * spacing.lg;
  // On iOS, Paper applies a size to one view and its maximum to another, so each is clamped here.
  const width = Math.min(availableSize.width * WIDTH_FRACTION, MAX_WIDTH);
  const height = layout === 'fill' ? Math.min(FILL_HEIGHT, maxHeight) : undefined;
  const focusScopeRef = useFocusScope(true);
  useDismissWhenCovered(onDismiss);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAware.AvoidingView behavior="padding" style={styles.fill}>
        <View
          ref={focusScopeRef}
          style={styles.fill}
          onLayout={({ nativeEvent }) => setAvailableSize(nativeEvent.layout)}
        >
          <PaperDialog
            visible
            onDismiss={onDismiss}
            style={[styles.dialog, { width, height, maxHeight }]}
          >
            <Text variant="headlineSmall" headingLevel={2} numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            {layout === 'fill' ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            <Row isWrapping style={styles.actions}>
              {actions}
            </Row>
          </PaperDialog>
        </View>
      </KeyboardAware.AvoidingView>
    </Modal>
  );
}

/** A link, or a browser's Back or Forward, can cover a screen while its dialog is open. */
function useDismissWhenCovered(onDismiss: () => void): void {
  const isVisible = use(ScreenStatusContext) !== 'covered';
  const [wasVisibleOnOpen] = useState(isVisible);
  const dismissDialog = useEffectEvent(onDismiss);
  useEffect(() => {
    if (wasVisibleOnOpen && !isVisible) dismissDialog();
  }, [wasVisibleOnOpen, isVisible]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: radius.card,
  },
  title: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, gap: spacing.md },
  actions: { justifyContent: 'flex-end', padding: spacing.md },
});
