import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // Consecutive seeds give similar first values until the state is mixed.
  generator.jump();
  const pickInteger = (min: number, max: number) => uniformInt(generator, min, max);

  function pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new Error('items is empty');
    return items[pickInteger(0, items.length - 1)] as Item;
  }

  function pickWeighted<Item>(options: readonly (readonly [weight: number, item: Item])[]): Item {
    const totalWeight = options.reduce((total, [weight]) => total + weight, 0);
    let remainingWeight = pickInteger(1, totalWeight);
    for (const [weight, item] of options) {
      remainingWeight -= weight;
      if (remainingWeight <= 0) return item;
    }
    throw new Error('options is empty');
  }

  return { pickInteger, pickItem, pickWeighted, pickBoolean: () => pickItem([true, false]) };
}
