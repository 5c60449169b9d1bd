import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { shareFile } from '../platform/shareFile';
import { useLibraryState } from '../state/library';
import { useCommand } from '../state/useCommand';
import { Button } from '../ui/controls/Button';
import { formatCount } from '../ui/format';
import { Notice } from '../ui/layout/Notice';
import { ConfirmDialog } from '../ui/overlays/ConfirmDialog';
import { useSnackbar } from '../ui/overlays/Snackbar';
import { spacing } from '../ui/theme';

/** Reports the stored values that could not be read, until the user discards them. */
export function QuarantineNotice(): ReactNode {
  const quarantined = useLibraryState((state) => state.quarantined);
  const runCommand = useCommand();
  const showSnackbar = useSnackbar();
  const [isDiscarding, setIsDiscarding] = useState(false);
  if (quarantined.size === 0) return null;

  async function exportRecords(): Promise<void> {
    try {
      await shareFile({
        name: 'unreadable-records.json',
        mimeType: 'application/json',
        content: JSON.stringify(Object.fromEntries(quarantined), null, 2),
      });
    } catch (error) {
      showSnackbar(`Couldn't export. ${String(error)}`);
    }
  }

  async function discardRecords(): Promise<void> {
    await runCommand(({ draft }) => draft.quarantined.clear());
    setIsDiscarding(false);
  }

  const recordCount = formatCount(quarantined.size, 'damaged record');
  return (
    <View style={styles.container}>
      <Notice
        tone="warning"
        message={`${recordCount} couldn't be read and ${quarantined.size === 1 ? 'was' : 'were'} set aside. Everything else is here.`}
      >
        <Button label="Discard" onPress={() => setIsDiscarding(true)} />
        <Button label="Save a copy" onPress={exportRecords} />
      </Notice>
      {isDiscarding && (
        <ConfirmDialog
          isDestructive
          title={`Discard ${recordCount}?`}
          message="This can't be undone. Save a copy first if you want to keep what is left."
          confirmLabel="Discard"
          onConfirm={discardRecords}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { margin: spacing.lg, marginBottom: 0 } });
