import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Row } from '../layout/Row';
import { MEEPLE_PATH } from '../meeplePath';
import { Text, type TextProps } from '../Text';
import { spacing, useAppTheme } from '../theme';

/** The felt ground and the signature that every shared picture has. */
export function Picture({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.picture, { backgroundColor: colors.felt }]}>
      <View style={styles.watermark}>
        <Svg width={104} height={104} viewBox="0 0 116 116">
          <Path
            d={MEEPLE_PATH}
            transform="translate(10 4) rotate(14 50 50)"
            fill={colors.feltHighlight}
            fillOpacity={0.7}
          />
        </Svg>
      </View>
      {children}
      <Row style={styles.signature}>
        <Svg width={14} height={14} viewBox="0 0 100 100">
          <Path d={MEEPLE_PATH} fill={colors.onFeltVariant} />
        </Svg>
        <PictureText variant="labelSmall" color="onFeltVariant">
          Board Game Session Tracker
        </PictureText>
      </Row>
    </View>
  );
}

/**
 * Ignores the device's text size, since the picture is read on other devices. It always wraps,
 * because the browser's capture cannot draw an ellipsis.
 */
export function PictureText(props: Omit<TextProps, 'numberOfLines'>): ReactNode {
  return <Text allowFontScaling={false} {...props} />;
}

const styles = StyleSheet.create({
  picture: { padding: spacing.xl, paddingBottom: spacing.lg, gap: spacing.lg },
  watermark: { position: 'absolute', top: spacing.sm, right: spacing.md },
  signature: { justifyContent: 'center' },
});
