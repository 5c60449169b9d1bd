import { type ReactNode, use } from 'react';

import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenFrameContext } from './screenFrame';

/** Stands in for the screen of a record that was deleted, or whose URL is wrong. */
export function NotFoundScreen({ recordName }: { recordName: string }): ReactNode {
  const { onBack } = use(ScreenFrameContext);
  return (
    <Screen title="Not found">
      <EmptyState title={`This ${recordName} isn't here`} message="It may have been deleted.">
        {onBack && <Button mode="contained" label="Go back" onPress={onBack} />}
      </EmptyState>
    </Screen>
  );
}
