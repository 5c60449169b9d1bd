import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../layout/Row';
import { Text } from '../Text';
import { IconButton } from './IconButton';

interface YearStepperProps {
  /** The years that can be chosen, in any order. */
  years: readonly number[];
  year: number;
  onChange: (year: number) => void;
}

export function YearStepper({ years, year, onChange }: YearStepperProps): ReactNode {
  const earlierYears = years.filter((other) => other < year);
  const laterYears = years.filter((other) => other > year);
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label="Previous year"
        isDisabled={earlierYears.length === 0}
        onPress={() => onChange(Math.max(...earlierYears))}
      />
      <Text variant="titleLarge" aria-live="polite">
        {year}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Next year"
        isDisabled={laterYears.length === 0}
        onPress={() => onChange(Math.min(...laterYears))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { justifyContent: 'center' },
});
