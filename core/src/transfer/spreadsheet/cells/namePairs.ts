import { getListedNameKey, joinCommaNames, type NamePair, parseNamePair } from './names';

interface PairTests {
  /** Its items also occur as players of their own. */
  isTwoPlayers: (pair: NamePair) => boolean;
  /** Neither item ever occurs outside a pair, or in the other position of one. */
  isInseparable: (pair: NamePair) => boolean;
}

/** The items of each run, two at a time. With an odd count, it is unknown which is left over. */
export function listNamePairs(runs: string[][]): NamePair[] {
  return runs
    .filter(({ length }) => length % 2 === 0)
    .flatMap((items) =>
      items.flatMap((item, index) =>
        index % 2 === 0 ? (parseNamePair(item, items[index + 1] ?? '') ?? []) : [],
      ),
    );
}

/** `pairs` are those in `seatedRuns` and `winnerRuns`. */
export function createPairTests(
  pairs: NamePair[],
  seatedRuns: string[][],
  winnerRuns: string[][],
): PairTests {
  const pairKeys = new Set(pairs.map(({ key }) => key));
  const firstKeys = new Set(pairs.map(({ firstKey }) => firstKey));
  const secondKeys = new Set(pairs.map(({ secondKey }) => secondKey));

  // The names that would remain if every pair were one player.
  const seatedKeys = new Set(joinCommaNames(seatedRuns, pairKeys).map(getListedNameKey));
  const winnerKeys = new Set(joinCommaNames(winnerRuns, pairKeys).map(getListedNameKey));
  const occursAlone = (key: string): boolean => seatedKeys.has(key) || winnerKeys.has(key);

  return {
    // A winner column may abbreviate to surnames or to first names, but does not use both.
    isTwoPlayers: ({ firstKey, secondKey }) =>
      seatedKeys.has(firstKey) || (occursAlone(firstKey) && occursAlone(secondKey)),
    isInseparable: ({ firstKey, secondKey }) =>
      !secondKeys.has(firstKey) &&
      !firstKeys.has(secondKey) &&
      !occursAlone(firstKey) &&
      !occursAlone(secondKey),
  };
}
