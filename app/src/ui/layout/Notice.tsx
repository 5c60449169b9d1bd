import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { radius, spacing, useAppTheme } from '../theme';
import { useAnnouncement } from '../useAnnouncement';
import { Row } from './Row';

const TONES = {
  info: { icon: 'info', background: 'surfaceVariant', text: 'onSurface' },
  warning: {
    icon: 'triangle-exclamation-point',
    background: 'tertiaryContainer',
    text: 'onTertiaryContainer',
  },
  error: {
    icon: 'circle-exclamation-point',
    background: 'errorContainer',
    text: 'onErrorContainer',
  },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
  /** Buttons that act on the message. */
  children?: ReactNode;
}

/** An inline message that screen readers announce. */
export function Notice({ tone, message, children }: NoticeProps): ReactNode {
  const { colors } = useAppTheme();
  const { icon, background, text } = TONES[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Row gap="md" role={tone === 'error' ? 'alert' : 'status'}>
        <Icon name={icon} color={colors[text]} />
        <Text color={text} style={styles.message}>
          {message}
        </Text>
      </Row>
      {Boolean(children) && (
        <Row isWrapping style={styles.actions}>
          {children}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.control, padding: spacing.md, gap: spacing.xs },
  message: { flex: 1 },
  actions: { justifyContent: 'flex-end' },
});
