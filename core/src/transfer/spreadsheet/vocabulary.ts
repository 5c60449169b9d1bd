/** Comma-separated phrases for each value. */
type Vocabulary<Value extends string> = Record<Value, string>;

/** Inverts `vocabulary` into a map from `getKey(phrase)` to the phrase's value. */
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
