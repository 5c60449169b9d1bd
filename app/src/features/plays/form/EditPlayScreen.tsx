import type { Library, PlayDraft } from '@tracker/core/library';
import { createEditDraft } from '@tracker/core/playForm';
import { type ReactNode, useState } from 'react';

import { useStackNavigation } from '../../../navigation/hooks';
import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibrary, useLibraryState } from '../../../state/library';
import { NotFoundScreen } from '../../../ui/layout/NotFoundScreen';
import { PlayForm } from './PlayForm';

export function EditPlayScreen({ route }: RouteProps<'EditPlay'>): ReactNode {
  const { playId } = route.params;
  const navigation = useStackNavigation();
  const library = useLibrary();
  const [draft] = useState(() => findOrCreateDraft(library, playId));
  // False after Delete all data. A play deleted by sync stays stored, and Save restores it.
  const isStored = useLibraryState(({ plays, drafts }) => plays.has(playId) || drafts.has(playId));

  if (!draft || !isStored) return <NotFoundScreen recordName="play" />;
  return (
    <PlayForm initialDraft={draft} onSaved={() => navigation.popTo('PlayDetail', { playId })} />
  );
}

function findOrCreateDraft(library: Library, playId: string): PlayDraft | undefined {
  const storedDraft = library.getState().drafts.get(playId);
  if (storedDraft) return storedDraft;
  const view = library.getView();
  const play = view.findPlay(playId);
  return play && createEditDraft(view, play);
}
