/** Comma-separated phrases for each value, which is how word lists are written in this folder. */
export type Vocabulary<Value extends string> = Record<Value, string>;

/** Inverts `vocabulary` into a map from each phrase, in the form `getKey` gives it, to its value. */
export function indexVocabulary<Value extends string>(
  vocabulary: Vocabulary<Value>,
  getKey: (phrase: string) => string,
): ReadonlyMap<string, Value> {
  const index = new Map<string, Value>();
  for (const value in vocabulary) {
    for (const phrase of vocabulary[value].split(',')) index.set(getKey(phrase.trim()), value);
  }
  return index;
}
