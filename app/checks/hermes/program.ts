declare const print: (text: string) => void;
/** Defined by `runOnHermes`. */
declare const programInput: never;

export type ProgramOutput = { result: unknown } | { error: string };

/** The entry point of a Hermes bundle: passes `main` its input and prints its result as JSON. */
export async function runProgram(main: (input: never) => unknown): Promise<void> {
  let output: ProgramOutput;
  try {
    output = { result: await main(programInput) };
  } catch (error) {
    output = { error: String(error instanceof Error ? error.stack : error) };
  }
  print(JSON.stringify(output));
}
