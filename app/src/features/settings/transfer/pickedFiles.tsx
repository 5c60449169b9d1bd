import type { ImportFile } from '@tracker/core/transfer';
import { createContext, type ReactNode, useState } from 'react';

import { useRequiredContext } from '../../../state/useRequiredContext';

type PickedFilesState = [ImportFile[], (files: ImportFile[]) => void];

const PickedFilesContext = createContext<PickedFilesState | null>(null);

/** Hands files from an Import button to the Import screen; a route parameter must be serializable. */
export function PickedFilesProvider({ children }: { children: ReactNode }): ReactNode {
  const state = useState<ImportFile[]>([]);
  return <PickedFilesContext value={state}>{children}</PickedFilesContext>;
}

export function usePickedFiles(): PickedFilesState {
  return useRequiredContext(PickedFilesContext);
}
