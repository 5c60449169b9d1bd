import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { listRowStyles } from '../layout/ListRow';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { spacing, useAppTheme } from '../theme';

const BAR_HEIGHT = 6;
/** At the default text size. With less room, the value moves under the name. */
const MIN_NAME_WIDTH = 88;

interface RankingRowProps {
  name: string;
  value: string;
  detail?: string;
  /** The bar's length, from 0 to 1. */
  fraction: number;
  barColor?: string;
  leading?: ReactNode;
  /** Opens the plays behind the figure. */
  onPress: () => void;
}

/** One entry of a ranking, as a bar with its number. Stack them in a `Card`. */
export function RankingRow({
  name,
  value,
  detail,
  fraction,
  barColor,
  leading,
  onPress,
}: RankingRowProps): ReactNode {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={detail ? `${name}: ${value}, ${detail}` : `${name}: ${value}`}
      onPress={onPress}
      style={listRowStyles.row}
    >
      {leading}
      <View style={styles.body}>
        <Row isWrapping style={styles.figures}>
          <Text
            variant="titleSmall"
            numberOfLines={2}
            style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
          >
            {name}
          </Text>
          <Text variant="titleSmall">{value}</Text>
        </Row>
        <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
          <View
            style={[
              styles.bar,
              { width: `${fraction * 100}%`, backgroundColor: barColor ?? colors.primary },
            ]}
          />
        </View>
        {Boolean(detail) && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.xs },
  figures: { rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1 },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
