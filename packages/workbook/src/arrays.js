/** Returns the integers from `start` up to, but not including, `end`. */
export function createRange(start, end) {
  const range = [];
  for (let index = start; index < end; index += 1) range.push(index);
  return range;
}

export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function countMatches(items, isMatch) {
  return items.filter(isMatch).length;
}
