import type { PlayFormValues } from '@tracker/core/library';
import { setStartPlayer, startTimer } from '@tracker/core/playForm';
import { AccessibilityInfo } from 'react-native';

import { useLibraryView } from '../../../../state/library';
import { useServices } from '../../../../state/services';
import type { HeaderAction } from '../../../../ui/layout/ScreenHeader';
import { getParticipantName } from '../../participantName';
import type { PlayFormContextValue } from './contexts';

/** The header actions for a play that is about to begin. */
export function useSetupActions(
  { participants, timer }: PlayFormValues,
  { updateValues, closeKeypad }: PlayFormContextValue,
): HeaderAction[] {
  const view = useLibraryView();
  const { clock } = useServices();

  function pickStartPlayer(): void {
    const participant = participants[Math.floor(Math.random() * participants.length)];
    if (!participant) return;
    closeKeypad();
    updateValues((values) => setStartPlayer(values, participant.id));
    AccessibilityInfo.announceForAccessibility(`${getParticipantName(view, participant)} starts`);
  }

  function startPlayTimer(): void {
    closeKeypad();
    updateValues((values) => startTimer(values, clock.now()));
  }

  const actions: HeaderAction[] = [];
  if (!timer) actions.push({ icon: 'timer', label: 'Start timer', onPress: startPlayTimer });
  if (participants.length > 1) {
    actions.push({ icon: 'dices', label: 'Random start player', onPress: pickStartPlayer });
  }
  return actions;
}
