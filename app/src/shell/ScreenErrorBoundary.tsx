import { type ReactNode, Suspense } from 'react';

export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return <Suspense>{children}</Suspense>;
}
