import type { ReactNode } from 'react';

import { useOpenScreen } from '../../../navigation/hooks';
import { useLibraryView } from '../../../state/library';
import { Button } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/layout/EmptyState';
import { RestoreButton } from '../../settings/account/RestoreButton';
import { ImportButton } from '../../settings/transfer/ImportButton';

export function NoPlaysYet(): ReactNode {
  const view = useLibraryView();
  const openScreen = useOpenScreen();

  function logFirstPlay(): void {
    if (view.games.size === 0) openScreen('AddGame', { next: 'log-play' });
    else openScreen('LogPlay');
  }

  return (
    <EmptyState
      title="No plays yet"
      message="Log tonight's game, or bring your history from BG Stats, BoardGameGeek or a spreadsheet."
    >
      <Button mode="contained" icon="plus" label="Log first play" onPress={logFirstPlay} />
      <ImportButton />
      <RestoreButton />
    </EmptyState>
  );
}
