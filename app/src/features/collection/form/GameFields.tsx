import type { LibraryView } from '@tracker/core/library';
import type { CollectionStatus, ScoringMode } from '@tracker/core/model';
import { type GameFormValues, getNameKey } from '@tracker/core/rules';
import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';

import { useLibraryView } from '../../../state/library';
import { Disclosure } from '../../../ui/controls/Disclosure';
import { DateField } from '../../../ui/fields/DateField';
import { FieldPair } from '../../../ui/fields/Field';
import { useFieldBinding } from '../../../ui/fields/formik';
import { TextField } from '../../../ui/fields/TextField';
import { SCORING_MODE_LABELS, STATUS_LABELS } from '../../../ui/labels';
import { Notice } from '../../../ui/layout/Notice';
import type { CoverEdit } from '../covers/coverEdit';
import { CoverField } from '../covers/CoverField';
import { ChoiceField } from './ChoiceField';

export interface GameFormState {
  game: GameFormValues;
  coverEdit: CoverEdit;
}

export function GameFields({ gameId }: { gameId: string }): ReactNode {
  const view = useLibraryView();
  const storedGame = view.findGame(gameId);
  const { values, errors, submitCount } = useFormikContext<GameFormState>();
  const { name } = values.game;
  const sameNameId = view.derive(indexGameIdsByName).get(getNameKey(name));

  const [isExpanded, setIsExpanded] = useState(storedGame !== undefined);
  const hasDetailError = Object.keys(errors.game ?? {}).some((field) => field !== 'name');
  if (submitCount > 0 && hasDetailError && !isExpanded) setIsExpanded(true);

  return (
    <>
      <TextField
        label="Name"
        autoFocus={!storedGame}
        autoCapitalize="words"
        autoCorrect={false}
        {...useFieldBinding('game.name')}
      />
      {sameNameId !== undefined && sameNameId !== gameId && (
        <Notice tone="warning" message="Your collection already has a game with this name." />
      )}
      <ChoiceField
        label="Default scoring mode"
        options={SCORING_MODE_LABELS}
        {...useFieldBinding<ScoringMode>('game.scoringMode')}
      />
      <ChoiceField
        label="Status"
        options={STATUS_LABELS}
        {...useFieldBinding<CollectionStatus>('game.status')}
      />
      <CoverField
        game={{ id: gameId, name: name.trim() || '?', coverUrl: storedGame?.coverUrl ?? null }}
        {...useFieldBinding<CoverEdit>('coverEdit')}
      />
      <Disclosure label="More details" isExpanded={isExpanded} onChange={setIsExpanded}>
        <DetailFields />
      </Disclosure>
    </>
  );
}

function DetailFields(): ReactNode {
  return (
    <>
      <FieldPair>
        <TextField
          label="Min players"
          inputMode="numeric"
          {...useFieldBinding('game.minPlayers')}
        />
        <TextField
          label="Max players"
          inputMode="numeric"
          {...useFieldBinding('game.maxPlayers')}
        />
      </FieldPair>
      <FieldPair>
        <TextField
          label="Typical play time (min)"
          inputMode="numeric"
          {...useFieldBinding('game.playTimeMin')}
        />
        <TextField label="Price paid" inputMode="decimal" {...useFieldBinding('game.pricePaid')} />
      </FieldPair>
      <DateField label="Acquisition date" {...useFieldBinding('game.acquiredOn')} />
      <TextField
        label="Score sheet rows"
        placeholder={'One on each line, such as\nCoins\nBonus cards'}
        multiline
        {...useFieldBinding('game.scoreSheetRows')}
      />
      <TextField label="Notes" multiline {...useFieldBinding('game.notes')} />
    </>
  );
}

function indexGameIdsByName(view: LibraryView): Map<string, string> {
  return new Map(Array.from(view.games.values(), ({ id, name }) => [getNameKey(name), id]));
}
