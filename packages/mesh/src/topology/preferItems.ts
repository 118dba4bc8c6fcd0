/** Returns the preferred items, or all of them if none is preferred. */
export function preferItems<Item>(items: Item[], isPreferred: (item: Item) => boolean): Item[] {
	const preferredItems = items.filter(isPreferred);
	return preferredItems.length > 0 ? preferredItems : items;
}
