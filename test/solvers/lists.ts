export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

export function listPermutations(items) {
  if (items.length === 0) {
    return [[]];
  }
  return items.flatMap((item, index) =>
    listPermutations(items.filter((_, other) => other !== index)).map(rest => [
      item,
      ...rest,
    ]),
  );
}

export function sortAscending(values) {
  return [...values].sort((left, right) => left - right);
}

/** Every tuple that takes one item from each of `optionLists`. */
export function listCartesianProduct(optionLists) {
  return optionLists.reduce(
    (prefixes, options) =>
      prefixes.flatMap(prefix => options.map(option => [...prefix, option])),
    [[]],
  );
}
