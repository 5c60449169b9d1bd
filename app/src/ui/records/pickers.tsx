import type { Game, Player } from '@tracker/core/model';
import type { ReactNode } from 'react';

import { PickerDialog, type PickerDialogProps } from '../overlays/PickerDialog';
import { GameCover } from './GameCover';
import { PlayerAvatar } from './PlayerAvatar';

type RecordPickerProps<Item> = Omit<PickerDialogProps<Item>, 'searchLabel' | 'renderLeading'> & {
  searchLabel?: string;
};

export function GamePicker(props: RecordPickerProps<Game>): ReactNode {
  return (
    <PickerDialog
      searchLabel="Search games"
      renderLeading={(game) => <GameCover game={game} size={40} />}
      {...props}
    />
  );
}

export function PlayerPicker(props: RecordPickerProps<Player>): ReactNode {
  return (
    <PickerDialog
      searchLabel="Search players"
      renderLeading={(player) => <PlayerAvatar player={player} />}
      {...props}
    />
  );
}
