import { digestSchema, instantSchema, rawChangesSchema, UNIT_TABLES } from '@tracker/core/model';
import * as z from 'zod';

export const API_PATHS = {
  requestCode: '/auth/code',
  verifyCode: '/auth/verify',
  signOut: '/auth/sign-out',
  sync: '/sync',
  account: '/account',
  health: '/health',
} as const;

/** Repeats the `serverTime` of a page that has more after it, ahead of the body. */
export const NEXT_CURSOR_HEADER = 'Next-Cursor';

export const CODE_DIGIT_COUNT = 6;

/** The longest address that fits an SMTP path (RFC 5321). */
const MAX_EMAIL_LENGTH = 254;

/** Exactly one address, with no display name, list separator or line break. */
const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(CODE_DIGIT_COUNT).regex(/^\d+$/),
});

export const verifyReplySchema = z.object({
  token: z.string().min(1),
  userId: z.string().min(1),
  email: z.string().min(1),
});

export const pullQuerySchema = z.object({
  since: instantSchema.optional(),
  limit: z.coerce.number().int().min(1).optional(),
});

export const pullReplySchema = z.object({
  changes: rawChangesSchema,
  serverTime: instantSchema,
  hasMore: z.boolean(),
  digest: digestSchema.optional(),
});

export const pushRequestSchema = z.object({
  changes: rawChangesSchema,
  since: instantSchema.nullish(),
});

export const pushReplySchema = z.object({
  accepted: z.int().min(0),
  /** The server omits it when it is empty. */
  rejected: z
    .array(z.object({ table: z.enum(UNIT_TABLES), id: z.string(), reason: z.string() }))
    .default([]),
  cursors: z.object({ before: instantSchema, after: instantSchema }).optional(),
});
