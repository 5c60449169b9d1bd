import type { Player } from '@tracker/core/model';
import { listPlayerChoices } from '@tracker/core/playForm';
import type { SuggestionRequest } from '@tracker/core/stats';
import { type ReactNode, useState } from 'react';

import { useLibraryView } from '../../../state/library';
import { Chip, ChipRow } from '../../../ui/controls/Chip';
import { Field } from '../../../ui/fields/Field';
import { formatCount, formatDuration } from '../../../ui/format';
import { PlayerPicker } from '../../../ui/records/pickers';
import { PlayerAvatar } from '../../../ui/records/PlayerAvatar';

const RECENT_PLAYER_COUNT = 6;
const TIME_LIMITS_MINUTES = [null, 15, 30, 45, 60, 90, 120, 180];

interface RequestFieldsProps {
  request: SuggestionRequest;
  onChange: (request: SuggestionRequest) => void;
}

export function RequestFields({ request, onChange }: RequestFieldsProps): ReactNode {
  return (
    <>
      <Field label="Who is here?">
        <TableChips request={request} onChange={onChange} />
      </Field>
      <Field label="How much time is there?">
        <ChipRow isScrollable role="radiogroup" aria-label="How much time is there?">
          {TIME_LIMITS_MINUTES.map((availableMinutes) => (
            <Chip
              key={String(availableMinutes)}
              role="radio"
              label={availableMinutes === null ? 'No limit' : formatDuration(availableMinutes)}
              isSelected={availableMinutes === request.availableMinutes}
              onPress={() => onChange({ ...request, availableMinutes })}
            />
          ))}
        </ChipRow>
      </Field>
    </>
  );
}

function TableChips({ request, onChange }: RequestFieldsProps): ReactNode {
  const { playerIds, guestCount } = request;
  const players = useLibraryView().derive(listPlayerChoices);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const chipPlayers = players.filter(
    ({ id }, index) => index < RECENT_PLAYER_COUNT || playerIds.includes(id),
  );

  function togglePlayer({ id }: Player): void {
    const otherIds = playerIds.filter((playerId) => playerId !== id);
    onChange({ ...request, playerIds: playerIds.includes(id) ? otherIds : [...otherIds, id] });
  }

  return (
    <>
      <ChipRow role="group" aria-label="Who is here?">
        {chipPlayers.map((player) => (
          <Chip
            key={player.id}
            role="checkbox"
            label={player.name}
            avatar={
              playerIds.includes(player.id) ? undefined : <PlayerAvatar player={player} size={24} />
            }
            isSelected={playerIds.includes(player.id)}
            onPress={() => togglePlayer(player)}
          />
        ))}
        {players.length > RECENT_PLAYER_COUNT && (
          <Chip icon="search" label="More players" onPress={() => setIsPickerOpen(true)} />
        )}
        <Chip
          icon="plus"
          label="Add guest"
          onPress={() => onChange({ ...request, guestCount: guestCount + 1 })}
        />
        {guestCount > 0 && (
          <Chip
            isSelected
            icon="x"
            label={formatCount(guestCount, 'guest')}
            accessibilityLabel={`${formatCount(guestCount, 'guest')}, remove one`}
            onPress={() => onChange({ ...request, guestCount: guestCount - 1 })}
          />
        )}
      </ChipRow>
      {isPickerOpen && (
        <PlayerPicker
          title="Who is here?"
          items={players}
          checkedIds={playerIds}
          onSelect={togglePlayer}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
