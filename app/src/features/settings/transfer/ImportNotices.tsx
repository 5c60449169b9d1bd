import { groupNotices, type ImportNotice, type NoticeGroup } from '@tracker/core/transfer';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../ui/controls/Button';
import { Touchable } from '../../../ui/controls/Touchable';
import { formatNumber, joinDetails } from '../../../ui/format';
import { Icon } from '../../../ui/Icon';
import { Card } from '../../../ui/layout/Card';
import { List } from '../../../ui/layout/List';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Dialog } from '../../../ui/overlays/Dialog';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

export function ImportNotices({ notices }: { notices: readonly ImportNotice[] }): ReactNode {
  const groups = useMemo(() => groupNotices(notices), [notices]);
  const [openGroup, setOpenGroup] = useState<NoticeGroup>();
  if (groups.length === 0) return null;

  return (
    <Section title="Adjusted or left out">
      <Card>
        {groups.map((group) => (
          <NoticeRow key={group.title} group={group} onPress={() => setOpenGroup(group)} />
        ))}
      </Card>
      {openGroup && <NoticeDialog group={openGroup} onDismiss={() => setOpenGroup(undefined)} />}
    </Section>
  );
}

function NoticeRow({ group, onPress }: { group: NoticeGroup; onPress: () => void }): ReactNode {
  const otherCount = group.subjects.length - 1;
  return (
    <Touchable onPress={onPress} style={styles.group}>
      <Row>
        <Text variant="titleSmall" style={styles.title}>
          {group.title}
        </Text>
        <Icon name="chevron-right" />
      </Row>
      <Text color="onSurfaceVariant">
        {joinDetails(group.subjects[0], otherCount > 0 && `and ${formatNumber(otherCount)} more`)}
      </Text>
    </Touchable>
  );
}

function NoticeDialog({
  group,
  onDismiss,
}: {
  group: NoticeGroup;
  onDismiss: () => void;
}): ReactNode {
  return (
    <Dialog
      layout="fill"
      title="Adjusted or left out"
      onDismiss={onDismiss}
      actions={<Button label="Close" onPress={onDismiss} />}
    >
      <Text variant="titleSmall" style={styles.line}>
        {group.title}
      </Text>
      <List
        data={group.subjects}
        renderItem={({ item }) => <Text style={styles.line}>{item}</Text>}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: { flex: 1 },
  line: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
