import { saveExpansion } from '@tracker/core/library';
import type { CollectionStatus, Expansion } from '@tracker/core/model';
import {
  createExpansionFormValues,
  expansionFormSchema,
  pickEditedFields,
} from '@tracker/core/rules';
import { type ReactNode, useState } from 'react';

import { FormScreen } from '../../../navigation/FormScreen';
import { useStackNavigation } from '../../../navigation/hooks';
import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibraryView } from '../../../state/library';
import { useServices } from '../../../state/services';
import { DateField } from '../../../ui/fields/DateField';
import { useFieldBinding } from '../../../ui/fields/formik';
import { TextField } from '../../../ui/fields/TextField';
import { STATUS_LABELS } from '../../../ui/labels';
import { NotFoundScreen } from '../../../ui/layout/NotFoundScreen';
import { Text } from '../../../ui/Text';
import { ChoiceField } from './ChoiceField';

export function AddExpansionScreen({ route }: RouteProps<'AddExpansion'>): ReactNode {
  const game = useLibraryView().findGame(route.params.gameId);
  return game ? <ExpansionForm gameId={game.id} /> : <NotFoundScreen recordName="game" />;
}

export function EditExpansionScreen({ route }: RouteProps<'EditExpansion'>): ReactNode {
  const view = useLibraryView();
  // Read once, so that a deletion arriving by sync does not discard what is being typed.
  const [expansion] = useState(() => view.stored.expansions.get(route.params.expansionId));
  if (expansion?.deletedAt !== null || !view.stored.expansions.has(expansion.id)) {
    return <NotFoundScreen recordName="expansion" />;
  }
  return <ExpansionForm gameId={expansion.gameId} expansion={expansion} />;
}

interface ExpansionFormProps {
  gameId: string;
  expansion?: Expansion;
}

function ExpansionForm({ gameId, expansion }: ExpansionFormProps): ReactNode {
  const navigation = useStackNavigation();
  const game = useLibraryView().getGame(gameId);
  const { createId } = useServices();
  const [id] = useState(() => expansion?.id ?? createId());
  const [initialValues] = useState(() => createExpansionFormValues(expansion));

  return (
    <FormScreen
      title={expansion ? 'Edit expansion' : 'Add expansion'}
      initialValues={initialValues}
      schema={expansionFormSchema}
      onSave={(transaction, output) => {
        const initialOutput = expansion && expansionFormSchema.safeParse(initialValues).data;
        saveExpansion(transaction, { ...pickEditedFields(initialOutput, output), id, gameId });
      }}
      onSaved={() => navigation.goBack()}
    >
      <Text variant="bodyLarge" color="onSurfaceVariant">
        For {game.name}
      </Text>
      <ExpansionFields isNew={!expansion} />
    </FormScreen>
  );
}

function ExpansionFields({ isNew }: { isNew: boolean }): ReactNode {
  return (
    <>
      <TextField
        label="Name"
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
        {...useFieldBinding('name')}
      />
      <ChoiceField
        label="Status"
        options={STATUS_LABELS}
        {...useFieldBinding<CollectionStatus>('status')}
      />
      <DateField label="Acquisition date" {...useFieldBinding('acquiredOn')} />
      <TextField label="Notes" multiline {...useFieldBinding('notes')} />
    </>
  );
}
