import type { ComponentType } from 'react';

import type { DocumentTitleProps } from './DocumentTitle.types';

/** Only a browser has a document title. */
export const DocumentTitle: ComponentType<DocumentTitleProps> = () => null;
