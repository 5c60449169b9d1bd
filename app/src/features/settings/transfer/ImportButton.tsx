import type { ReactNode } from 'react';

import { Button } from '../../../ui/controls/Button';
import { useStartImport } from './useFileChooser';

export function ImportButton(): ReactNode {
  const startImport = useStartImport();
  return <Button mode="outlined" icon="download" label="Import" onPress={startImport} />;
}
