import type { ReactNode } from 'react';

import { Text, type TextProps } from '../Text';

/** About two lines of a headline beside a cover, on a phone. */
const MAX_HEADLINE_LENGTH = 32;

/** The name at the top of a detail screen. A long name is set smaller. */
export function RecordName({
  name,
  headingLevel,
}: { name: string } & Pick<TextProps, 'headingLevel'>): ReactNode {
  const variant = name.length > MAX_HEADLINE_LENGTH ? 'titleLarge' : 'headlineSmall';
  return (
    <Text variant={variant} headingLevel={headingLevel}>
      {name}
    </Text>
  );
}
