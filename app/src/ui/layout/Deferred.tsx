import { type ReactNode, useDeferredValue } from 'react';

/** Renders `children` after the rest of the screen has painted. For content below the fold. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
