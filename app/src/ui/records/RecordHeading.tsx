import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '../layout/Row';
import { Text, type TextProps } from '../Text';

/** About two lines of a headline on a phone. A longer name is set smaller. */
const MAX_HEADLINE_LENGTH = 32;
/** At the default text size. With less room, the text moves under the picture. */
const MIN_TEXT_WIDTH = 150;

interface RecordHeadingProps extends Pick<TextProps, 'headingLevel'> {
  name: string;
  picture: ReactNode;
  trailing?: ReactNode;
  /** Further lines under the name. */
  children?: ReactNode;
}

/** The game or player at the top of a detail screen. */
export function RecordHeading({
  name,
  picture,
  trailing,
  headingLevel,
  children,
}: RecordHeadingProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const variant = name.length > MAX_HEADLINE_LENGTH ? 'titleLarge' : 'headlineSmall';
  return (
    <Row isWrapping gap="md">
      {picture}
      <Row style={[styles.body, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <View style={styles.text}>
          <Text variant={variant} headingLevel={headingLevel}>
            {name}
          </Text>
          {children}
        </View>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, flexShrink: 1 },
  text: { flex: 1 },
});
