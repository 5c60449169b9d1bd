import { saveGame } from '@tracker/core/library';
import { createGameFormValues, gameFormSchema, pickEditedGameFields } from '@tracker/core/rules';
import { type ReactNode, useState } from 'react';
import * as z from 'zod';

import { FormScreen } from '../../../navigation/FormScreen';
import { useStackNavigation } from '../../../navigation/hooks';
import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibraryView } from '../../../state/library';
import { useServices } from '../../../state/services';
import { NotFoundScreen } from '../../../ui/layout/NotFoundScreen';
import { applyCoverEdit, type CoverEdit } from '../covers/coverEdit';
import { GameFields, type GameFormState } from './GameFields';

const formSchema = z.object({ game: gameFormSchema, coverEdit: z.custom<CoverEdit>() });

export function AddGameScreen({ route }: RouteProps<'AddGame'>): ReactNode {
  const navigation = useStackNavigation();
  const [gameId] = useState(useServices().createId);
  const nextScreen = route.params?.next === 'log-play' ? 'LogPlay' : 'GameDetail';
  return (
    <GameForm
      title="Add game"
      gameId={gameId}
      onSaved={() => navigation.replace(nextScreen, { gameId })}
    />
  );
}

export function EditGameScreen({ route }: RouteProps<'EditGame'>): ReactNode {
  const navigation = useStackNavigation();
  const view = useLibraryView();
  // Resolved once, so that a deletion arriving by sync does not discard what is being typed.
  const [gameId] = useState(() => view.findGame(route.params.gameId)?.id);
  if (gameId === undefined) return <NotFoundScreen recordName="game" />;
  return <GameForm title="Edit game" gameId={gameId} onSaved={() => navigation.goBack()} />;
}

interface GameFormProps {
  title: string;
  gameId: string;
  onSaved: () => void;
}

function GameForm({ title, gameId, onSaved }: GameFormProps): ReactNode {
  const view = useLibraryView();
  const [initialValues] = useState<GameFormState>(() => ({
    game: createGameFormValues(view.findGame(gameId)),
    coverEdit: { kind: 'keep' },
  }));

  return (
    <FormScreen
      title={title}
      initialValues={initialValues}
      schema={formSchema}
      onSave={(transaction, { game, coverEdit }) => {
        // The game can have been merged into another since the form opened.
        const { id } = transaction.view.getGame(gameId);
        const isNew = !transaction.state.games.has(id);
        const fields = isNew ? game : pickEditedGameFields(initialValues.game, game);
        saveGame(transaction, { ...fields, id });
        applyCoverEdit(transaction, id, coverEdit);
      }}
      onSaved={onSaved}
    >
      <GameFields gameId={gameId} />
    </FormScreen>
  );
}
