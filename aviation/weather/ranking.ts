/** Returns the first item with the highest score, or undefined when `items` is empty. */
export function findMaxBy<Item>(
	items: readonly Item[],
	getScore: (item: Item) => number,
): Item | undefined {
	if (items.length < 2) return items[0];
	return items.reduce((best, item) => (getScore(item) > getScore(best) ? item : best));
}
