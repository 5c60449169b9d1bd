import type { ReactNode } from 'react';

import { useStackNavigation } from '../../../../navigation/hooks';
import { Button } from '../../../../ui/controls/Button';
import { EmptyState } from '../../../../ui/layout/EmptyState';
import { Screen } from '../../../../ui/layout/Screen';

/** Replaces a form whose draft another tab or pane changed, so that it cannot overwrite that. */
export function StaleDraftScreen(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Screen title="Play">
      <EmptyState
        title="This form has closed"
        message="Its draft was continued, saved or discarded on another screen."
      >
        <Button mode="outlined" label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
