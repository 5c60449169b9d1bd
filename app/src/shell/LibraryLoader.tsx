import { type Library, openLibrary } from '@tracker/core/library';
import { type ReactNode, useEffect, useState } from 'react';

import { LibraryContext } from '../state/library';
import { useServices } from '../state/services';

export function LibraryLoader({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [library, setLibrary] = useState<Library>();
  useEffect(() => {
    void openLibrary(services).then(setLibrary);
  }, [services]);
  return library && <LibraryContext value={library}>{children}</LibraryContext>;
}
