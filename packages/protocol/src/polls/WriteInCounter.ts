import { collapseWhitespace, compareStrings, getComparisonKey } from '../encoding/text';
import type { WriteInCount } from './poll';

interface WriteInGroup {
	countBySpelling: Map<string, number>;
	/** Cleared when a count changes. */
	total?: WriteInCount;
}

function compareWriteIns(left: WriteInCount, right: WriteInCount): number {
	return right.count - left.count || compareStrings(left.text, right.text);
}

function computeGroupTotal({ countBySpelling }: WriteInGroup): WriteInCount {
	const spellings = Array.from(countBySpelling, ([text, count]) => ({ text, count }));
	const { text } = spellings.reduce((best, next) =>
		compareWriteIns(next, best) < 0 ? next : best,
	);
	return { text, count: spellings.reduce((sum, { count }) => sum + count, 0) };
}

/** Groups write-ins by comparison key and labels each group with its most frequent spelling. */
export class WriteInCounter {
	private readonly groups = new Map<string, WriteInGroup>();

	adjustCount(text: string, delta: 1 | -1): void {
		const comparisonKey = getComparisonKey(text);
		const spelling = collapseWhitespace(text);
		const countBySpelling =
			this.groups.get(comparisonKey)?.countBySpelling ?? new Map<string, number>();
		countBySpelling.set(spelling, (countBySpelling.get(spelling) ?? 0) + delta);
		this.groups.set(comparisonKey, { countBySpelling });
	}

	listWriteIns(): WriteInCount[] {
		return Array.from(this.groups.values(), (group) => (group.total ??= computeGroupTotal(group)))
			.filter(({ count }) => count > 0)
			.sort(compareWriteIns);
	}
}
