import { type ReactNode, Suspense } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useExportBackup } from '../features/settings/transfer/useExport';
import { Button } from '../ui/controls/Button';
import { FailureScreen, MainLandmark } from './FailureScreen';

/** Contains a crash to one screen, so that the other screens and Back keep working. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <Suspense>{children}</Suspense>
    </ErrorBoundary>
  );
}

/** Catches a crash in the navigator or a provider. It must be inside `LibraryLoader`. */
export function RootErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={RootCrashScreen}>{children}</ErrorBoundary>;
}

function RootCrashScreen(props: FallbackProps): ReactNode {
  return (
    <MainLandmark>
      <CrashScreen {...props} />
    </MainLandmark>
  );
}

function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const exportBackup = useExportBackup();
  return (
    <FailureScreen
      title="Something went wrong"
      message="This screen couldn't be shown. Everything that you have saved is still on this device."
      error={error}
    >
      <Button mode="contained" label="Try again" onPress={resetErrorBoundary} />
      <Button mode="outlined" label="Export JSON" onPress={exportBackup} />
    </FailureScreen>
  );
}
