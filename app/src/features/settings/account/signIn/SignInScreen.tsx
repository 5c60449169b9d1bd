import { useIsFocused } from '@react-navigation/native';
import { countDuplicates } from '@tracker/core/library';
import type { SyncEngine, SyncStatus } from '@tracker/core/sync';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useStackNavigation } from '../../../../navigation/hooks';
import { useLibraryView } from '../../../../state/library';
import { Button } from '../../../../ui/controls/Button';
import { formatCount } from '../../../../ui/format';
import { EmptyState } from '../../../../ui/layout/EmptyState';
import { Notice } from '../../../../ui/layout/Notice';
import { Screen } from '../../../../ui/layout/Screen';
import { useAnnouncement } from '../../../../ui/useAnnouncement';
import { BACKUP_NOT_SET_UP_MESSAGE, describeSyncFailure } from '../messages';
import { SyncProgressBar } from '../SyncProgressBar';
import { useSyncEngine, useSyncStatus } from '../SyncProvider';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { MergeOrReplaceStep } from './MergeOrReplaceStep';

export function SignInScreen(): ReactNode {
  const engine = useSyncEngine();
  if (engine) return <SignInSteps engine={engine} />;
  return (
    <Screen title="Sign in">
      <Notice tone="info" message={BACKUP_NOT_SET_UP_MESSAGE} />
    </Screen>
  );
}

/** The step follows the engine's status, so an unanswered choice is still here after a restart. */
function SignInSteps({ engine }: { engine: SyncEngine }): ReactNode {
  const status = useSyncStatus(engine);
  const [email, setEmail] = useState(status.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [isMergeChosen, setIsMergeChosen] = useState(false);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (status.kind === 'signed-out' || status.kind === 'session-expired') {
    return isCodeSent ? (
      <CodeStep engine={engine} email={email} onClose={() => setIsCodeSent(false)} />
    ) : (
      <EmailStep engine={engine} initialEmail={email} onCodeSent={showCodeStep} />
    );
  }
  if (status.kind === 'awaiting-choice') {
    return (
      <MergeOrReplaceStep engine={engine} status={status} onMerge={() => setIsMergeChosen(true)} />
    );
  }
  if (!status.isLinked)
    return <WaitingStep title="Checking your account" engine={engine} status={status} />;
  if (!isMergeChosen) return <ExitStep />;
  if (status.lastSyncedAtMs === null)
    return <WaitingStep title="Merging" engine={engine} status={status} />;
  return <MergedStep />;
}

interface WaitingStepProps {
  title: string;
  engine: SyncEngine;
  status: SyncStatus;
}

function WaitingStep({
  title,
  engine,
  status: { kind, failure, progress },
}: WaitingStepProps): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Screen title={title}>
      {progress && <SyncProgressBar progress={progress} />}
      {kind === 'syncing' && !progress && <ActivityIndicator aria-label={title} />}
      {kind === 'failed' && failure && (
        <Notice tone="error" message={describeSyncFailure(failure)}>
          <Button label="Retry" onPress={() => engine.sync()} />
        </Notice>
      )}
      <Button label="Continue in the background" onPress={() => navigation.goBack()} />
    </Screen>
  );
}

function MergedStep(): ReactNode {
  const navigation = useStackNavigation();
  const duplicateCount = countDuplicates(useLibraryView());
  useAnnouncement('Merged');
  if (duplicateCount === 0) return <ExitStep />;

  return (
    <Screen title="Merged">
      <EmptyState
        title={formatCount(duplicateCount, 'possible duplicate')}
        message="Some players or games seem to be here twice. Merging them brings their plays together."
      >
        <Button
          mode="contained"
          icon="merge"
          label="Review duplicates"
          onPress={() => navigation.replace('Duplicates')}
        />
        <Button label="Not now" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}

/** Returns to the screen that the sign-in was started from. */
function ExitStep(): ReactNode {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  useAnnouncement('Signed in');
  useEffect(() => {
    if (isFocused) navigation.goBack();
  }, [isFocused, navigation]);
  return <Screen title="Signed in">{null}</Screen>;
}
