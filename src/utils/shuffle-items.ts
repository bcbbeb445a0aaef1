/** Returns a Fisher-Yates shuffled copy of `items`. `getRandom` returns a uniform number in [0, 1). */
export function shuffleItems<Item>(items: readonly Item[], getRandom: () => number): Item[] {
  const shuffledItems = [...items];
  for (let index = shuffledItems.length - 1; index > 0; index--) {
    const swapIndex = Math.floor(getRandom() * (index + 1));
    [shuffledItems[index], shuffledItems[swapIndex]] = [shuffledItems[swapIndex], shuffledItems[index]];
  }
  return shuffledItems;
}
