import { createHmac, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';

import { CODE_DIGIT_COUNT } from '@tracker/api';
import type { Clock } from '@tracker/core/library';
import type { Session } from '@tracker/core/sync';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Database } from '../db/database';
import type { Mail, Mailer } from '../mail/mailer';
import { getClientNetwork } from './clientNetwork';
import { lockRateLimit, type RateLimit } from './rateLimit';
import { createSession, deleteSession } from './sessions';

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURES_PER_CODE = 5;

const RATE_LIMITS = {
  sendsPerEmail: { maxEventCount: 5, windowMs: millisecondsInHour },
  sendsPerNetwork: { maxEventCount: 100, windowMs: millisecondsInHour },
  failuresPerEmail: { maxEventCount: 20, windowMs: millisecondsInDay },
};

/** `requestCode` and `verifyCode` reject with `RateLimitError` past a limit. */
export interface SignInService {
  requestCode(email: string, ipAddress: string): Promise<void>;
  /** Resolves to null if the code is wrong, used, expired or out of tries. */
  verifyCode(email: string, code: string): Promise<Session | null>;
  signOut(token: string): Promise<void>;
}

interface SignInContext {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  secret: string;
}

export function createSignInService(context: SignInContext): SignInService {
  return {
    requestCode: (email, ipAddress) => requestCode(context, email, ipAddress),
    verifyCode: (email, code) => verifyCode(context, email, code),
    signOut: (token) => deleteSession(context.database, token),
  };
}

async function requestCode(
  { database, mailer, clock, secret }: SignInContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  const nowMs = clock.now();
  const networkLimit = getRateLimit(secret, 'sendsPerNetwork', getClientNetwork(ipAddress));
  const emailLimit = getRateLimit(secret, 'sendsPerEmail', email);

  await database.transaction().execute(async (transaction) => {
    for (const limit of [networkLimit, emailLimit]) {
      const sends = await lockRateLimit(transaction, limit, nowMs);
      sends.assertCapacity();
      await sends.addEvent();
    }
  });

  // The mail goes out before the code is stored, so a failed resend leaves the previous code valid.
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  try {
    await mailer.sendMail(createCodeMail(email, code));
  } catch (error) {
    // Retries during a mail outage must not lock the address out afterwards.
    await database.transaction().execute(async (transaction) => {
      const sends = await lockRateLimit(transaction, emailLimit, clock.now());
      await sends.removeLastEvent();
    });
    throw error;
  }

  const codeColumns = {
    codeHash: computeHmac(secret, 'code', email, code),
    failureCount: 0,
    expiresAt: new Date(nowMs + CODE_LIFETIME_MINUTES * millisecondsInMinute),
  };
  await database
    .insertInto('signInCodes')
    .values({ email, ...codeColumns })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(codeColumns))
    .execute();
}

function verifyCode(
  { database, clock, secret }: SignInContext,
  email: string,
  code: string,
): Promise<Session | null> {
  return database.transaction().execute(async (transaction) => {
    const storedCode = await transaction
      .selectFrom('signInCodes')
      .selectAll()
      .where('email', '=', email)
      .forUpdate()
      .executeTakeFirst();
    if (!storedCode) return null;

    const nowMs = clock.now();
    const failureLimit = getRateLimit(secret, 'failuresPerEmail', email);
    const failures = await lockRateLimit(transaction, failureLimit, nowMs);
    failures.assertCapacity();

    const { codeHash, failureCount, expiresAt } = storedCode;
    if (failureCount >= MAX_FAILURES_PER_CODE || Date.parse(expiresAt) <= nowMs) return null;

    if (!timingSafeEqual(codeHash, computeHmac(secret, 'code', email, code))) {
      await failures.addEvent();
      await transaction
        .updateTable('signInCodes')
        .set({ failureCount: failureCount + 1 })
        .where('email', '=', email)
        .execute();
      return null;
    }

    await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
    const userId = await findOrCreateAccount(transaction, email, nowMs);
    return { token: await createSession(transaction, userId, nowMs), userId, email };
  });
}

async function findOrCreateAccount(
  transaction: Database,
  email: string,
  nowMs: number,
): Promise<string> {
  const { userId } = await transaction
    .insertInto('accounts')
    .values({ userId: randomUUID(), email, createdAt: new Date(nowMs) })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('userId')
    .executeTakeFirstOrThrow();
  return userId;
}

/** The key is hashed, so a count can outlive its account without keeping the address. */
function getRateLimit(secret: string, name: keyof typeof RATE_LIMITS, subject: string): RateLimit {
  return { ...RATE_LIMITS[name], keyHash: computeHmac(secret, name, subject) };
}

function computeHmac(secret: string, ...parts: string[]): Buffer {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest();
}

function createCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Board Game Session Tracker sign-in code',
    text: [
      `Your sign-in code is ${code}`,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}
