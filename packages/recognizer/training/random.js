import { createHash } from "node:crypto";

import { uniformFloat32 } from "pure-rand/distribution/uniformFloat32";
import { mersenne } from "pure-rand/generator/mersenne";

/** Returns a generator whose sequence depends only on the string `seed`. */
export function createRandom(seed) {
  const generator = mersenne(createHash("sha1").update(seed).digest().readInt32LE());

  const getFloat = (min = 0, max = 1) => min + (max - min) * uniformFloat32(generator);
  const getInteger = (min, max) => Math.floor(getFloat(min, max + 1));

  return {
    getFloat,
    /** Both bounds are included. */
    getInteger,
    getBoolean: (probability) => getFloat() < probability,
    /** Bell-shaped around 0, and bounded by 3 times `deviation`. */
    getNormal: (deviation) => (getFloat(-1, 1) + getFloat(-1, 1) + getFloat(-1, 1)) * deviation,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    /** @param {[weight: number, item: any][]} entries */
    pickWeightedItem(entries) {
      let remainder = getFloat() * entries.reduce((sum, [weight]) => sum + weight, 0);
      return entries.find(([weight]) => (remainder -= weight) < 0)[1];
    },
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, key: getFloat() }))
        .sort((first, second) => first.key - second.key)
        .map(({ item }) => item),
  };
}
