import type { Library, PlayDraft } from '@tracker/core/library';
import { convertPlayToValues } from '@tracker/core/playForm';
import { type ReactNode, useState } from 'react';

import { useStackNavigation } from '../../../navigation/hooks';
import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibrary } from '../../../state/library';
import { NotFoundScreen } from '../../../ui/layout/NotFoundScreen';
import { PlayForm } from './PlayForm';

export function EditPlayScreen({ route }: RouteProps<'EditPlay'>): ReactNode {
  const { playId } = route.params;
  const navigation = useStackNavigation();
  const library = useLibrary();
  const [draft] = useState(() => findOrCreateDraft(library, playId));

  if (!draft) return <NotFoundScreen recordName="play" />;
  return (
    <PlayForm initialDraft={draft} onSaved={() => navigation.popTo('PlayDetail', { playId })} />
  );
}

function findOrCreateDraft(library: Library, playId: string): PlayDraft | undefined {
  const storedDraft = library.getState().drafts.get(playId);
  if (storedDraft) return storedDraft;
  const play = library.getView().findPlay(playId);
  return play && { id: playId, originalPlay: play, values: convertPlayToValues(play) };
}
