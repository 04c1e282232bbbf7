import quickselect from "quickselect";

export const compareNumbers = (first, second) => first - second;

const compareKeys = (first, second) =>
  first.key < second.key ? -1 : Number(first.key > second.key);

/** A copy of `items` in ascending order of `getKey`, which is called once for each item. */
export function sortBy(items, getKey) {
  const entries = [];
  for (const item of items) entries.push({ item, key: getKey(item) });
  return entries.sort(compareKeys).map(({ item }) => item);
}

export function getSum(values) {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum;
}

export function getMean(values) {
  return getSum(values) / values.length;
}

// Reused, because allocating a typed array takes longer than selecting from a short one.
const selectionBuffer = new Float64Array(4096);

/** The value below which `fraction` of the values lie; undefined if there are none. */
export function getQuantile(values, fraction) {
  const { length } = values;
  if (length === 0) return undefined;
  const buffer = length <= selectionBuffer.length ? selectionBuffer : new Float64Array(length);
  const rank = Math.min(length - 1, Math.floor(fraction * length));
  buffer.set(values);
  quickselect(buffer, rank, 0, length - 1);
  return buffer[rank];
}

export function getMedian(values) {
  return getQuantile(values, 0.5);
}

/** The value at which half of the items' total weight is reached; undefined without items. */
export function getWeightedMedian(items, getValue, getWeight) {
  let remainingWeight = getSum(items.map(getWeight)) / 2;
  for (const item of sortBy(items, getValue)) {
    remainingWeight -= getWeight(item);
    if (remainingWeight <= 0) return getValue(item);
  }
  return undefined;
}

/** The fraction of the items that satisfy `predicate`; 0 without items. */
export function getFraction(items, predicate) {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** The first item with the highest score; undefined without items. */
export function findMaximum(items, getScore) {
  let best;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      best = item;
      bestScore = score;
    }
  }
  return best;
}

export function clamp(value, minimum, maximum) {
  return Math.min(maximum, Math.max(minimum, value));
}

/** The maximal index ranges `{start, end}` (end exclusive) in which `predicate` holds. */
export function findRanges(values, predicate) {
  const ranges = [];
  let start = -1;
  for (let index = 0; index <= values.length; index++) {
    const isInside = index < values.length && predicate(values[index], index);
    if (isInside && start < 0) start = index;
    if (!isInside && start >= 0) {
      ranges.push({ start, end: index });
      start = -1;
    }
  }
  return ranges;
}

/** Appends `item` to the list that the Map `groups` has for `key`. */
export function addToGroup(groups, key, item) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** A Map from each key to its items, in their order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) addToGroup(groups, getKey(item), item);
  return groups;
}

/** The values at the multiples of `interval`. */
export function sampleAtInterval(values, interval) {
  const samples = [];
  for (let index = 0; index < values.length; index += interval) samples.push(values[index]);
  return samples;
}

/** At most `count` items, from the middles of equal parts of the list. */
export function sampleEvenly(items, count) {
  const length = Math.min(Math.ceil(count), items.length);
  const samples = [];
  for (let index = 0.5; index < length; index++)
    samples.push(items[Math.floor((index * items.length) / length)]);
  return samples;
}
