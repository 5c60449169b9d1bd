import { type ReactNode, use, useDeferredValue, useState } from 'react';

import { ScreenStatusContext } from './screenFrame';

interface DeferredProps {
  children: ReactNode;
}

/** Mounts `children` after their screen has first been painted. For content below the fold. */
export function DeferredMount({ children }: DeferredProps): ReactNode {
  const isVisible = use(ScreenStatusContext) !== 'covered';
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) setHasBeenVisible(true);
  return useDeferredValue(hasBeenVisible, false) && children;
}

/** Like `DeferredMount`, but updates follow a paint too, so `children` must hold no input. */
export function Deferred({ children }: DeferredProps): ReactNode {
  return <DeferredMount>{useDeferredValue(children)}</DeferredMount>;
}
