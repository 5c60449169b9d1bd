import * as z from 'zod';

import { idSchema } from '../model';

export const playDraftSchema = z.object({ id: idSchema });

export type PlayDraft = z.output<typeof playDraftSchema>;
