/** The outcome of an operation whose failure is expected and must be handled by the caller. */
export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; error: Failure };
