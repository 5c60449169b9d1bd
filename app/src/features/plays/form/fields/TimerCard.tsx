import type { PlayTimer } from '@tracker/core/library';
import { pauseTimer, startTimer, stopTimer } from '@tracker/core/playForm';
import { memo, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../../state/services';
import { Button } from '../../../../ui/controls/Button';
import { Card } from '../../../../ui/layout/Card';
import { Row } from '../../../../ui/layout/Row';
import { spacing, useAppTheme } from '../../../../ui/theme';
import { usePlayFormContext } from '../state/contexts';
import { ElapsedTime } from './ElapsedTime';

export const TimerCard = memo(function TimerCard({ timer }: { timer: PlayTimer }): ReactNode {
  const { colors } = useAppTheme();
  const { clock } = useServices();
  const { updateValues, scrollIntoView } = usePlayFormContext();
  const ref = useRef<View>(null);
  const isPaused = timer.resumedAtMs === null;
  const toggleLabel = isPaused ? 'Resume' : 'Pause';
  const toggleTimer = isPaused ? startTimer : pauseTimer;

  useEffect(() => {
    if (ref.current) scrollIntoView(ref.current);
  }, [scrollIntoView]);

  return (
    <View ref={ref} collapsable={false}>
      <Card style={{ backgroundColor: colors.primaryContainer }}>
        <Row isWrapping gap="xs" style={styles.row}>
          <ElapsedTime timer={timer} style={styles.time} />
          <Button
            icon={isPaused ? 'play' : 'pause'}
            label={toggleLabel}
            accessibilityLabel={`${toggleLabel} timer`}
            onPress={() => updateValues((values) => toggleTimer(values, clock.now()))}
          />
          <Button
            icon="square"
            label="Stop"
            accessibilityLabel="Stop timer"
            onPress={() => updateValues((values) => stopTimer(values, clock.now()))}
          />
        </Row>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { padding: spacing.xs, paddingLeft: spacing.lg },
  time: { flexGrow: 1 },
});
