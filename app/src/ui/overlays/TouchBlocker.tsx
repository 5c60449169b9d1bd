import { createContext, type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '../../state/useRequiredContext';

/** Longer than a triple tap, and about as long as a screen transition. */
const BLOCK_DURATION_MS = 500;

const BlockTouchesContext = createContext<(() => void) | null>(null);

/** Call the result when Save leaves a form, so that repeated taps do not act on the next screen. */
export function useBlockTouches(): () => void {
  return useRequiredContext(BlockTouchesContext);
}

export function TouchBlockerProvider({ children }: { children: ReactNode }): ReactNode {
  const [isBlocking, setIsBlocking] = useState(false);
  const blockTouches = useCallback(() => setIsBlocking(true), []);

  useEffect(() => {
    if (!isBlocking) return;
    const timeout = setTimeout(() => setIsBlocking(false), BLOCK_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isBlocking]);

  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </BlockTouchesContext>
  );
}
