import type { PlayTimer } from '@tracker/core/library';
import { getElapsedMs } from '@tracker/core/playForm';
import { millisecondsInSecond, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { type ReactNode, useSyncExternalStore } from 'react';

import { useServices } from '../../../../state/services';
import { Text, type TextProps } from '../../../../ui/Text';

/** Shorter than a second, so that a late tick never skips one. */
const POLL_INTERVAL_MS = 500;

interface ElapsedTimeProps extends Pick<TextProps, 'style'> {
  timer: PlayTimer;
}

/** The timer's reading as `h:mm:ss`. Only this text renders each second. */
export function ElapsedTime({ timer, style }: ElapsedTimeProps): ReactNode {
  const { clock } = useServices();
  const totalSeconds = useSyncExternalStore(subscribeToClock, () =>
    Math.floor(getElapsedMs(timer, clock.now()) / millisecondsInSecond),
  );
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor((totalSeconds % secondsInHour) / secondsInMinute);
  const seconds = totalSeconds % secondsInMinute;

  return (
    <Text variant="titleMedium" style={style}>
      {[hours, ...[minutes, seconds].map((part) => String(part).padStart(2, '0'))].join(':')}
    </Text>
  );
}

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}
