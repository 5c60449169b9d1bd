import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { useLibraryView } from '../../../state/library';
import { RankingRow } from '../../../ui/figures/RankingRow';
import { ListRow } from '../../../ui/layout/ListRow';
import { ExplanationButton } from '../../../ui/overlays/ExplanationButton';
import { PlayerAvatar } from '../../../ui/records/PlayerAvatar';
import { Text } from '../../../ui/Text';
import { spacing, useAppTheme } from '../../../ui/theme';
import type { WinnerItem } from './winnerItems';

const AVATAR_SIZE = 36;

export function WinnerRow({ item }: { item: WinnerItem }): ReactNode {
  const { colors } = useAppTheme();
  const openPlays = useOpenPlays();
  const player = useLibraryView().getPlayer(item.playerId);
  const rowProps = {
    leading: <PlayerAvatar player={player} size={AVATAR_SIZE} />,
    onPress: (): void => openPlays(player.name, item.plays.filter),
  };

  if (item.kind === 'unranked') {
    return (
      <>
        {item.isFirst && (
          <Text
            variant="labelLarge"
            color="onSurfaceVariant"
            headingLevel={3}
            style={styles.heading}
          >
            Not enough plays
          </Text>
        )}
        <ListRow
          title={player.name}
          description={item.value}
          accessibilityLabel={`${player.name}: ${item.value}, not enough plays`}
          {...rowProps}
        />
      </>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.ranking}>
        <RankingRow
          name={player.name}
          value={item.value}
          detail={item.detail}
          fraction={item.fraction}
          barColor={item.magnitude < 0 ? colors.outline : colors.primary}
          {...rowProps}
        />
      </View>
      {item.explanation !== undefined && (
        <ExplanationButton title={`${player.name}’s luck`} explanation={item.explanation} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  ranking: { flex: 1 },
});
