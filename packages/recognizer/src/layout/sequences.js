/** The integers from `start` up to, but excluding, `end`. */
export function createRange(start, end) {
  const range = [];
  for (let value = start; value < end; value++) range.push(value);
  return range;
}

/** Each pair of consecutive items. */
export function listPairs(items) {
  const pairs = [];
  for (let index = 1; index < items.length; index++) pairs.push([items[index - 1], items[index]]);
  return pairs;
}

/** Splits `items` into consecutive groups. An item joins the last group if `isInGroup` holds. */
export function groupConsecutive(items, isInGroup) {
  const groups = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && isInGroup(item, group)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

export function countMatches(items, predicate) {
  return items.filter(predicate).length;
}

export function excludeItems(items, excludedItems) {
  if (excludedItems.length === 0) return items;
  const excluded = new Set(excludedItems);
  return items.filter((item) => !excluded.has(item));
}

/** The connected components of the graph whose edges `isConnected` defines. */
export function groupConnected(items, isConnected) {
  const remaining = new Set(items);
  const groups = [];
  for (const seed of remaining) {
    const group = [seed];
    remaining.delete(seed);
    for (const member of group) {
      for (const candidate of remaining) {
        if (!isConnected(member, candidate)) continue;
        remaining.delete(candidate);
        group.push(candidate);
      }
    }
    groups.push(group);
  }
  return groups;
}
