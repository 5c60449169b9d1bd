import * as z from 'zod';

import {
  calendarDateSchema,
  COLLECTION_STATUSES,
  type Expansion,
  type Game,
  gameNameSchema,
  MAX_SCORE_SHEET_ROWS,
  notesSchema,
  playerRangeCheck,
  positiveIntegerSchema,
  priceSchema,
  SCORING_MODES,
  textSchema,
} from '../model';
import {
  createDecimalInputSchema,
  createIntegerInputSchema,
  createTextInputSchema,
  pickEditedFields,
} from './formFields';

const rowLabelsSchema = z
  .array(textSchema)
  .max(MAX_SCORE_SHEET_ROWS, `Use at most ${MAX_SCORE_SHEET_ROWS} rows`);

/** One label on each line; blank becomes null. An error in any line is reported on the field. */
const scoreSheetRowsInputSchema = z.string().transform((text, context) => {
  const labels = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const [issue] = rowLabelsSchema.safeParse(labels).error?.issues ?? [];
  if (issue) context.addIssue(issue.message);
  return labels.length > 0 ? labels : null;
});

export const expansionFormSchema = z.object({
  name: z.string().trim().pipe(gameNameSchema),
  status: z.enum(COLLECTION_STATUSES),
  acquiredOn: createTextInputSchema(calendarDateSchema),
  notes: createTextInputSchema(notesSchema),
});

export const gameFormSchema = z
  .object({
    ...expansionFormSchema.shape,
    scoringMode: z.enum(SCORING_MODES),
    minPlayers: createIntegerInputSchema(positiveIntegerSchema),
    maxPlayers: createIntegerInputSchema(positiveIntegerSchema),
    playTimeMin: createIntegerInputSchema(positiveIntegerSchema),
    pricePaid: createDecimalInputSchema(priceSchema),
    scoreSheetRows: scoreSheetRowsInputSchema,
  })
  .check(playerRangeCheck);

export type ExpansionFormValues = z.input<typeof expansionFormSchema>;
export type GameFormValues = z.input<typeof gameFormSchema>;
type GameFields = z.output<typeof gameFormSchema>;

/** The initial values for editing `record`, or for a new one. */
export function createExpansionFormValues(record?: Expansion | Game): ExpansionFormValues {
  return {
    name: record?.name ?? '',
    status: record?.status ?? 'owned',
    acquiredOn: record?.acquiredOn ?? '',
    notes: record?.notes ?? '',
  };
}

export function createGameFormValues(game?: Game): GameFormValues {
  return {
    ...createExpansionFormValues(game),
    scoringMode: game?.scoringMode ?? 'highest',
    minPlayers: game?.minPlayers?.toString() ?? '',
    maxPlayers: game?.maxPlayers?.toString() ?? '',
    playTimeMin: game?.playTimeMin?.toString() ?? '',
    pricePaid: game?.pricePaid ?? '',
    scoreSheetRows: game?.scoreSheetRows?.join('\n') ?? '',
  };
}

/** The player range is one field, since a synced bound could put minPlayers over maxPlayers. */
export function pickEditedGameFields(
  initialValues: GameFormValues,
  output: GameFields,
): Partial<GameFields> {
  const fields = pickEditedFields(gameFormSchema.safeParse(initialValues).data, output);
  const { minPlayers, maxPlayers } = output;
  const isRangeEdited = 'minPlayers' in fields || 'maxPlayers' in fields;
  return isRangeEdited ? { ...fields, minPlayers, maxPlayers } : fields;
}
