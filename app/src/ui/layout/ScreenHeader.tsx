import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, type IconButtonProps } from '../controls/IconButton';
import { Text } from '../Text';
import { spacing, useAppTheme } from '../theme';
import { ScreenFrameContext } from './screenFrame';

export type HeaderAction = Omit<IconButtonProps, 'color'>;

interface ScreenHeaderProps {
  title: string;
  actions: readonly HeaderAction[];
}

export function ScreenHeader({ title, actions }: ScreenHeaderProps): ReactNode {
  const { colors } = useAppTheme();
  const { onBack } = use(ScreenFrameContext);
  const insets = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: colors.felt, paddingTop: insets.top }}>
      <View style={styles.bar}>
        {onBack && <IconButton icon="arrow-left" label="Back" color="onFelt" onPress={onBack} />}
        <Text
          variant={onBack ? 'titleLarge' : 'headlineSmall'}
          color="onFelt"
          headingLevel={title === '' ? undefined : 1}
          numberOfLines={1}
          style={[styles.title, !onBack && styles.rootTitle]}
        >
          {title}
        </Text>
        {actions.map((action) => (
          <IconButton key={action.label} color="onFelt" {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: spacing.xs },
  title: { flex: 1, marginHorizontal: spacing.xs },
  rootTitle: { marginLeft: spacing.md },
});
