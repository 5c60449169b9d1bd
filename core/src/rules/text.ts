const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe' };
/** Whitespace, and the punctuation of ASCII, Latin-1 and the General Punctuation block. */
const WORD_SEPARATORS = /[\s!-/:-@[-`{-¿\u2000-\u206f]+/;

/** The form that search and sort compare: without case, accents or outer spaces. */
export function foldText(text: string): string {
  const lowerCaseText = text.trim().toLowerCase();
  if (!NON_ASCII_CHARACTER.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/[øłđßæœ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** The folded words of `text`, without punctuation. */
export function splitWords(text: string): string[] {
  return foldText(text).split(WORD_SEPARATORS).filter(Boolean);
}

/** The form in which two names count as the same name: case and spacing are ignored, accents are not. */
export function getNameKey(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase().normalize('NFC');
}

/** Code-unit order, which unlike `localeCompare` is the same on every device. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function sortByName<Item extends { id: string; name: string }>(
  items: Iterable<Item>,
): Item[] {
  return Array.from(items, (item) => ({ item, key: foldText(item.name) }))
    .sort(
      (left, right) =>
        compareStrings(left.key, right.key) || compareStrings(left.item.id, right.item.id),
    )
    .map(({ item }) => item);
}

export function filterByName<Item extends { name: string }>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return items;
  return items.filter(({ name }) => foldText(name).includes(foldedQuery));
}
