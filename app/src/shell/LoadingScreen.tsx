import type { ReactNode } from 'react';

import { Screen } from '../ui/layout/Screen';

/** An empty header and background: what `public/index.html` paints before the bundle loads. */
export function LoadingScreen(): ReactNode {
  return (
    <Screen title="" layout="fill">
      {null}
    </Screen>
  );
}
