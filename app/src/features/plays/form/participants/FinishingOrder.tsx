import type { PlayFormValues } from '@tracker/core/library';
import { toggleItem } from '@tracker/core/model';
import { listSides, setFinishingOrder, type Side } from '@tracker/core/playForm';
import { type ReactNode, useState } from 'react';

import { useLibraryView } from '../../../../state/library';
import { Button } from '../../../../ui/controls/Button';
import { Card } from '../../../../ui/layout/Card';
import { ListRow } from '../../../../ui/layout/ListRow';
import { ConfirmDialog } from '../../../../ui/overlays/ConfirmDialog';
import { Text } from '../../../../ui/Text';
import { usePlayFormContext } from '../state/contexts';
import { getDistinctName } from './distinctName';

export function FinishingOrderButton({ values }: { values: PlayFormValues }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon="list-ordered" label="Set finishing order" onPress={() => setIsOpen(true)} />
      {isOpen && <FinishingOrderDialog values={values} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

interface FinishingOrderDialogProps {
  values: PlayFormValues;
  onDismiss: () => void;
}

function FinishingOrderDialog({ values, onDismiss }: FinishingOrderDialogProps): ReactNode {
  const view = useLibraryView();
  const { updateValues } = usePlayFormContext();
  const [sides] = useState(() => listSides(values));
  const [orderedSides, setOrderedSides] = useState<Side[]>([]);

  function confirmOrder(): void {
    updateValues((current) => setFinishingOrder(current, orderedSides));
    onDismiss();
  }

  return (
    <ConfirmDialog
      title="Finishing order"
      message="Tap the players from first to last."
      confirmLabel="Done"
      isConfirmDisabled={orderedSides.length === 0}
      onConfirm={confirmOrder}
      onDismiss={onDismiss}
    >
      <Card>
        {sides.map((side, index) => {
          const place = orderedSides.indexOf(side) + 1;
          const names = side.map((member) => getDistinctName(view, member, values.participants));
          return (
            <ListRow
              key={index}
              title={names.join(', ')}
              isChecked={place > 0}
              trailing={place > 0 && <Text variant="titleLarge">{place}</Text>}
              onPress={() => setOrderedSides((current) => toggleItem(current, side))}
            />
          );
        })}
      </Card>
    </ConfirmDialog>
  );
}
