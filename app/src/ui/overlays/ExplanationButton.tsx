import { type ReactNode, useState } from 'react';

import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';
import { Dialog } from './Dialog';

interface ExplanationButtonProps {
  title: string;
  explanation: string;
}

/** Opens the definition of a figure. */
export function ExplanationButton({ title, explanation }: ExplanationButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      <IconButton icon="info" size={18} label={`About ${title}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={title}
          onDismiss={closeDialog}
          actions={<Button label="Close" onPress={closeDialog} />}
        >
          <Text variant="bodyLarge">{explanation}</Text>
        </Dialog>
      )}
    </>
  );
}
