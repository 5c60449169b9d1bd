import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, type IconButtonProps } from '../controls/IconButton';
import { Text } from '../Text';
import { spacing } from '../theme';
import { ScreenFrameContext } from './screenFrame';

/** The header does not scroll away, so its title scales less than other text. */
const MAX_TITLE_SCALE = 1.5;

export type HeaderAction = Omit<IconButtonProps, 'color'>;

interface ScreenHeaderProps {
  title: string;
  actions: readonly HeaderAction[];
}

export function ScreenHeader({ title, actions }: ScreenHeaderProps): ReactNode {
  const { onBack } = use(ScreenFrameContext);
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="arrow-left" label="Back" color="onFelt" onPress={onBack} />}
      <Text
        variant={onBack ? 'titleLarge' : 'headlineSmall'}
        color="onFelt"
        headingLevel={title === '' ? undefined : 1}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={[styles.title, !onBack && styles.rootTitle]}
      >
        {title}
      </Text>
      {actions.map((action) => (
        <IconButton key={action.label} color="onFelt" {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, marginHorizontal: spacing.xs },
  rootTitle: { marginLeft: spacing.md },
});
