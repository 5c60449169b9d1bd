import type { PlayDraft } from '@tracker/core/library';
import { createNewPlayValues } from '@tracker/core/playForm';
import { type ReactNode, useEffect, useState } from 'react';

import { useStackNavigation } from '../../../navigation/hooks';
import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibrary, useLibraryState } from '../../../state/library';
import { useServices } from '../../../state/services';
import { PlayForm } from './PlayForm';

export function LogPlayScreen({ route }: RouteProps<'LogPlay'>): ReactNode {
  const { draftId, ...options } = route.params ?? {};
  const navigation = useStackNavigation();
  const library = useLibrary();
  const { clock, createId } = useServices();

  const [draft] = useState((): PlayDraft => {
    const storedDraft = draftId === undefined ? undefined : library.getState().drafts.get(draftId);
    if (storedDraft?.originalPlay === null) return storedDraft;
    // A stale `draftId` is not reused, because it may be the id of a saved play by now.
    const values = createNewPlayValues(library.getView(), options, clock.now(), createId);
    return { id: createId(), originalPlay: null, values };
  });

  // With the draft's id in the URL, a reload returns to it.
  const isStored = useLibraryState(({ drafts }) => drafts.has(draft.id));
  useEffect(() => {
    if (isStored) navigation.setParams({ draftId: draft.id });
  }, [isStored, navigation, draft.id]);

  return (
    <PlayForm
      initialDraft={draft}
      isFirstScoreFocused={options.repeatPlayId !== undefined && draftId === undefined}
      onSaved={() => navigation.replace('PlayDetail', { playId: draft.id, isJustSaved: true })}
    />
  );
}
