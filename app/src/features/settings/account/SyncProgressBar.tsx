import type { SyncProgress } from '@tracker/core/sync';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { formatCount, formatNumber } from '../../../ui/format';
import { Row } from '../../../ui/layout/Row';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';

/** Announces the activity once. The count is left out, since it changes several times a second. */
export function SyncProgressBar({ progress }: { progress: SyncProgress }): ReactNode {
  const isUpload = progress.direction === 'upload';
  const label = isUpload ? 'Backing up…' : 'Downloading…';
  useAnnouncement(label);

  return (
    <View style={styles.container}>
      <Row isWrapping style={styles.labels}>
        <Text role="status" variant="labelLarge">
          {label}
        </Text>
        <Text color="onSurfaceVariant">
          {isUpload
            ? `${formatNumber(progress.unitCount)} of ${formatCount(progress.totalUnitCount, 'record')}`
            : `${formatCount(progress.unitCount, 'record')} so far`}
        </Text>
      </Row>
      {/* In the browser, Paper's bar takes the full height of its parent. */}
      <View>
        <ProgressBar
          aria-label={label}
          indeterminate={!isUpload}
          progress={isUpload ? progress.unitCount / progress.totalUnitCount : undefined}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  labels: { justifyContent: 'space-between' },
});
