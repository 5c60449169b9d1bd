import * as z from 'zod';

/** A compiled schema parses several times as fast. Compiling on first use keeps start-up short. */
export function compileSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  return z.config().jitless ? schema : z.lazy(() => z.compile(schema));
}
