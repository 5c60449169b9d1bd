import { dequal } from 'dequal';
import * as z from 'zod';

import { calendarDateSchema } from '../model';
import { parseDecimal } from './decimal';
import { type DateRange, isRangeOrdered } from './period';
import { SCORE_ERROR_MESSAGES } from './score';

// These adapt typed text to the model's field schemas, so a form and the server share each rule.

/** Trims the text; blank becomes null. */
export function createTextInputSchema(
  schema: z.ZodType<string, string>,
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

/** Accepts digits only, so `1e3` and `0x10` are errors; blank becomes null. */
export function createIntegerInputSchema(
  schema: z.ZodType<number, number>,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text) => {
      if (text === '') return null;
      return /^-?\d+$/.test(text) ? Number(text) : NaN;
    })
    .pipe(schema.nullable());
}

/** Accepts what `parseDecimal` does; blank becomes null. */
export function createDecimalInputSchema(
  schema: z.ZodType<string, string>,
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text, context) => {
      const result = parseDecimal(text);
      if (result.ok) return result.value;
      context.addIssue(SCORE_ERROR_MESSAGES[result.error]);
      return null;
    })
    .pipe(schema.nullable());
}

export const dateRangeInputSchema = z
  .object({
    from: createTextInputSchema(calendarDateSchema),
    to: createTextInputSchema(calendarDateSchema),
  })
  .transform(({ from, to }): DateRange => ({ from: from ?? undefined, to: to ?? undefined }))
  .refine(isRangeOrdered, { path: ['to'], error: "The end date can't be before the start date" });

/**
 * The fields of `output` that differ from `initialOutput`. Saving only these keeps what a sync
 * changed in the others while the form was open.
 */
export function pickEditedFields<Output extends Record<string, unknown>>(
  initialOutput: NoInfer<Output> | undefined,
  output: Output,
): Partial<Output> {
  const fields: Partial<Output> = {};
  for (const name in output) {
    if (!dequal(initialOutput?.[name], output[name])) fields[name] = output[name];
  }
  return fields;
}
