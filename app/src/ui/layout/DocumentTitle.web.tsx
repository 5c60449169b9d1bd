import type { ReactNode } from 'react';

import type { DocumentTitleProps } from './DocumentTitle.types';

/** React moves the element to the document's head, ahead of the static title. */
export function DocumentTitle({ title }: DocumentTitleProps): ReactNode {
  return <title>{`${title} · Board Game Session Tracker`}</title>;
}
