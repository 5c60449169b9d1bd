import { createPlayerFormSchema, type PlayerFormValues, savePlayer } from '@tracker/core/library';
import { getDefaultPlayerColor } from '@tracker/core/model';
import { pickEditedFields } from '@tracker/core/rules';
import { type ReactNode, useMemo, useState } from 'react';

import { FormScreen } from '../../../navigation/FormScreen';
import { useStackNavigation } from '../../../navigation/hooks';
import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibraryView } from '../../../state/library';
import { useServices } from '../../../state/services';
import { SwitchRow } from '../../../ui/controls/SwitchRow';
import { useFieldBinding } from '../../../ui/fields/formik';
import { TextField } from '../../../ui/fields/TextField';
import { NotFoundScreen } from '../../../ui/layout/NotFoundScreen';
import { ColorField } from './ColorField';

export function AddPlayerScreen(): ReactNode {
  const playerCount = useLibraryView().players.size;
  const [playerId] = useState(useServices().createId);
  const initialValues = {
    name: '',
    color: getDefaultPlayerColor(playerCount),
    isMe: playerCount === 0,
    archived: false,
  };
  return <PlayerForm title="Add player" playerId={playerId} initialValues={initialValues} />;
}

export function EditPlayerScreen({ route }: RouteProps<'EditPlayer'>): ReactNode {
  const view = useLibraryView();
  // Read once, so that a change arriving by sync does not count as an edit or discard one.
  const [player] = useState(() => view.findPlayer(route.params.playerId));
  if (!player) return <NotFoundScreen recordName="player" />;
  return (
    <PlayerForm
      title="Edit player"
      playerId={view.getPlayer(player.id).id}
      initialValues={player}
    />
  );
}

interface PlayerFormProps {
  title: string;
  playerId: string;
  initialValues: PlayerFormValues;
}

function PlayerForm({ title, playerId, initialValues }: PlayerFormProps): ReactNode {
  const view = useLibraryView();
  const navigation = useStackNavigation();
  const schema = useMemo(() => createPlayerFormSchema(view, playerId), [view, playerId]);
  const otherMe = view.me?.id === playerId ? undefined : view.me;

  return (
    <FormScreen
      title={title}
      initialValues={initialValues}
      schema={schema}
      onSave={(transaction, output) => {
        const isNew = !transaction.state.players.has(playerId);
        const fields = isNew ? output : pickEditedFields(initialValues, output);
        savePlayer(transaction, { ...fields, id: playerId });
      }}
      onSaved={() => navigation.goBack()}
    >
      <PlayerFields initialValues={initialValues} otherMeName={otherMe?.name} />
    </FormScreen>
  );
}

interface PlayerFieldsProps {
  initialValues: PlayerFormValues;
  otherMeName: string | undefined;
}

function PlayerFields({ initialValues, otherMeName }: PlayerFieldsProps): ReactNode {
  const archivedBinding = useFieldBinding<boolean>('archived');
  return (
    <>
      <TextField
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={initialValues.name === ''}
        {...useFieldBinding('name')}
      />
      <ColorField {...useFieldBinding('color')} />
      <SwitchRow
        label="Me"
        description={
          otherMeName === undefined
            ? 'You are added to each new play.'
            : `${otherMeName} is marked as Me now.`
        }
        {...useFieldBinding<boolean>('isMe')}
      />
      {initialValues.archived && (
        <SwitchRow
          label="Archived"
          description="Hidden when you log a play."
          {...archivedBinding}
        />
      )}
    </>
  );
}
