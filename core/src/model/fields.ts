import * as z from 'zod';

import { MAX_NOTES_LENGTH, MAX_PRICE, MAX_SCORE, MAX_SOURCE_IDS, MAX_TEXT_LENGTH } from './limits';

// PostgreSQL rejects NUL and unpaired surrogates. With the u flag, a paired surrogate is one code point.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000\uD800-\uDFFF]/gu;
const DECIMAL_PATTERN = /^-?\d{1,7}(\.\d{1,2})?$/;
const FOUR_DIGIT_YEAR_PATTERN = /^[1-9]\d{3}-/;
const UTC_MILLISECONDS_PATTERN = /\.\d{3}Z$/;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** A missing value reads as null, so every parsed record has every field. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(
      (text) => removeUnstorableCharacters(text) === text,
      "Contains a character that can't be saved",
    );
}

export function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine((name) => name.trim() !== '', 'Enter a name');
}

export function createIntegerSchema(min: number, max: number): z.ZodNumber {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

function createDecimalSchema(min: number, max: number): z.ZodString {
  const message = `Enter a number from ${min} to ${max}`;
  return z
    .string()
    .refine(
      (text) => DECIMAL_PATTERN.test(text) && Number(text) >= min && Number(text) <= max,
      message,
    );
}

export const idSchema = z.guid().toLowerCase();
export const textSchema = createTextSchema(MAX_TEXT_LENGTH);
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);
export const scoreSchema = createDecimalSchema(-MAX_SCORE, MAX_SCORE);
export const priceSchema = createDecimalSchema(0, MAX_PRICE);

export const positiveIntegerSchema = z
  .int32('Enter a whole number of a realistic size')
  .min(1, 'Enter 1 or more');

export const calendarDateSchema = z.iso
  .date('Enter a valid date')
  .regex(FOUR_DIGIT_YEAR_PATTERN, 'Enter a four-digit year');

/** Normalized to `Date.toISOString()` form, in which string order is chronological order. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => (UTC_MILLISECONDS_PATTERN.test(text) ? text : new Date(text).toISOString()))
  .refine((text) => FOUR_DIGIT_YEAR_PATTERN.test(text), 'Enter a four-digit year');

/** The fields that every sync unit has. */
export const unitFields = {
  id: idSchema,
  /** The ids by which other apps know this record, each prefixed with its source. */
  sourceIds: z
    .array(textSchema)
    .max(MAX_SOURCE_IDS)
    .nullish()
    .transform((sourceIds) => sourceIds ?? []),
  createdAt: instantSchema.nullish(),
  updatedAt: instantSchema,
  deletedAt: makeOptional(instantSchema),
};

/** The sync API makes `createdAt` optional; it defaults to `updatedAt`. */
export function defaultCreatedAt<Row extends { createdAt?: string | null; updatedAt: string }>(
  row: Row,
): Omit<Row, 'createdAt'> & { createdAt: string } {
  return { ...row, createdAt: row.createdAt ?? row.updatedAt };
}
