import type { ReactNode } from 'react';
import type { ZodType } from 'zod';

import { ListRow } from '../../../../ui/layout/ListRow';
import { useSingleFlight } from '../../../../ui/useSingleFlight';

interface CreateRecordRowProps {
  name: string;
  nameSchema: ZodType<string>;
  description: string;
  onCreate: () => Promise<void>;
}

/** A picker's header row, which creates a record from the search query. */
export function CreateRecordRow({
  name,
  nameSchema,
  description,
  onCreate,
}: CreateRecordRowProps): ReactNode {
  const createOnce = useSingleFlight(onCreate);
  const error = nameSchema.safeParse(name).error?.issues[0]?.message;
  if (error !== undefined)
    return <ListRow icon="circle-exclamation-point" title={error} isDestructive />;
  return (
    <ListRow icon="plus" title={`Add “${name}”`} description={description} onPress={createOnce} />
  );
}
