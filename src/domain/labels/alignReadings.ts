/** The indices of one ingredient in two readings of a label. */
export interface IndexPair {
  firstIndex: number;
  secondIndex: number;
}

/** Returns the longest common subsequence of two lists, as index pairs in order. */
export function alignReadings<Item>(
  first: Item[],
  second: Item[],
  isSameItem: (firstItem: Item, secondItem: Item) => boolean,
): IndexPair[] {
  // previousRow[n] is the best alignment of the items so far with second.slice(0, n).
  let previousRow: IndexPair[][] = [];
  first.forEach((firstItem, firstIndex) => {
    const row: IndexPair[][] = [[]];
    second.forEach((secondItem, secondIndex) => {
      const withoutFirst = previousRow[secondIndex + 1] ?? [];
      const withoutSecond = row[secondIndex] ?? [];
      const withoutBoth = previousRow[secondIndex] ?? [];
      const best =
        withoutFirst.length >= withoutSecond.length
          ? withoutFirst
          : withoutSecond;
      const isImprovement =
        withoutBoth.length >= best.length && isSameItem(firstItem, secondItem);
      row.push(
        isImprovement ? [...withoutBoth, { firstIndex, secondIndex }] : best,
      );
    });
    previousRow = row;
  });
  return previousRow[second.length] ?? [];
}
