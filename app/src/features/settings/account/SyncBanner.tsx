import { useRoute } from '@react-navigation/native';
import type { SyncEngine } from '@tracker/core/sync';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from 'react-native-paper';

import { useOpenScreen } from '../../../navigation/hooks';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { findSignInPrompt } from './messages';
import { SyncProgressBar } from './SyncProgressBar';
import { useSyncEngine, useSyncStatus } from './SyncProvider';

/** Sits under a screen's header while backup has stopped, has failed or is taking a while. */
export function SyncBanner(): ReactNode {
  const engine = useSyncEngine();
  return engine && <StatusBanner engine={engine} />;
}

function StatusBanner({ engine }: { engine: SyncEngine }): ReactNode {
  const { colors } = useAppTheme();
  const status = useSyncStatus(engine);
  const screenName = useRoute().name;
  const openScreen = useOpenScreen();
  const prompt = findSignInPrompt(status);

  // Sign in shows the whole status in its own content, and Settings shows the prompt.
  if (screenName === 'SignIn' || (prompt && screenName === 'Settings')) return null;

  if (prompt) {
    const action = { label: prompt.actionLabel, onPress: (): void => openScreen('SignIn') };
    return <MessageBanner message={prompt.message} action={action} />;
  }
  // A retry keeps the failure in view until it has transferred something.
  if (status.progress && (!status.failure || status.progress.unitCount > 0)) {
    return (
      <View style={[styles.progress, { backgroundColor: colors.surface }]}>
        <SyncProgressBar progress={status.progress} />
      </View>
    );
  }
  return status.failure && <MessageBanner message="Not synced — will retry" />;
}

interface MessageBannerProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

function MessageBanner({ message, action }: MessageBannerProps): ReactNode {
  const { colors } = useAppTheme();
  useAnnouncement(message);
  return (
    <Banner
      visible
      elevation={0}
      actions={action ? [{ ...action, contentStyle: styles.action }] : []}
      style={[styles.banner, { backgroundColor: colors.surfaceVariant }]}
      contentStyle={styles.bannerContent}
    >
      {message}
    </Banner>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  banner: { overflow: 'hidden' },
  // Paper leaves more space above the message than below it.
  bannerContent: { marginTop: -spacing.sm },
  action: { minHeight: MIN_TOUCH_SIZE },
});
