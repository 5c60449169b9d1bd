import { type ImportPlan, NEW_ME_ID, NEW_ME_NAME } from '@tracker/core/transfer';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../ui/controls/Button';
import { Card } from '../../../ui/layout/Card';
import { ListRow } from '../../../ui/layout/ListRow';
import { Notice } from '../../../ui/layout/Notice';
import { PickerDialog } from '../../../ui/overlays/PickerDialog';
import { PlayerAvatar } from '../../../ui/records/PlayerAvatar';

interface MeChooserProps {
  plan: ImportPlan;
  onChange: (meId: string) => void;
}

export function MeChooser({
  plan: { sampleView, suggestedMeId },
  onChange,
}: MeChooserProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const players = sampleView.playersByName;
  const { me } = sampleView;
  const suggestion = suggestedMeId && sampleView.findPlayer(suggestedMeId);

  function selectMe(meId: string): void {
    setIsPickerOpen(false);
    onChange(meId);
  }

  return (
    <>
      <Card>
        <ListRow
          leading={<PlayerAvatar player={me ?? null} />}
          title={me ? `Me: ${me.name}` : 'Me: no one yet'}
          description="The player who is you"
          trailing={
            <Button
              label="Change"
              accessibilityLabel="Change Me"
              onPress={() => setIsPickerOpen(true)}
            />
          }
        />
      </Card>
      {me && suggestion && (
        <Notice
          tone="info"
          message={`${me.name} is in few or none of these plays. ${suggestion.name} is in the most.`}
        >
          <Button label={`I am ${suggestion.name}`} onPress={() => onChange(suggestion.id)} />
        </Notice>
      )}
      {isPickerOpen && (
        <PickerDialog
          title="Which player is you?"
          searchLabel="Search players"
          items={players}
          renderLeading={(player) => <PlayerAvatar player={player} />}
          renderHeader={() => (
            <ListRow
              icon="plus"
              title="None of these"
              description={`Adds a player called ${NEW_ME_NAME}`}
              onPress={() => selectMe(NEW_ME_ID)}
            />
          )}
          onSelect={({ id }) => selectMe(id)}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
