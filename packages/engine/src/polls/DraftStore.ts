import {
	findPollContentErrors,
	normalizePollContent,
	POLL_SALT_BYTES,
	toHex,
} from '@hallvote/protocol';
import { EngineError } from '../api/EngineError';
import type { DraftContent, DraftView } from '../api/views';
import type { GroupContext } from '../group/GroupContext';
import type { RecordTable } from '../storage/RecordTable';

interface StoredDraft {
	sortIndex: number;
	content: DraftContent;
}

function validateContent(content: DraftContent): DraftContent {
	const [error] = findPollContentErrors(content);
	if (error) throw new EngineError('draftInvalid', `Draft content is invalid: ${error.code}`);
	return normalizePollContent(content);
}

/**
 * A draft's id becomes the salt of its poll. A draft whose poll exists is therefore known to be
 * opened, even if the app stopped between storing the poll and deleting the draft.
 */
export class DraftStore {
	private readonly table: RecordTable<StoredDraft>;

	constructor(private readonly context: GroupContext) {
		this.table = context.openTable('draft');
	}

	listDrafts(): DraftView[] {
		const openedIds = new Set(this.context.state.listPolls().map((poll) => poll.definition.salt));
		return this.table
			.listEntries()
			.filter(([id]) => !openedIds.has(id))
			.sort(([, left], [, right]) => left.sortIndex - right.sortIndex)
			.map(([id, { content }]) => ({ ...content, id }));
	}

	getContent(draftId: string): DraftContent {
		return this.requireDraft(draftId).content;
	}

	async createDrafts(contents: readonly DraftContent[]): Promise<string[]> {
		const { random, yieldControl } = this.context.engine;
		const lastIndex = this.table
			.listEntries()
			.reduce((max, [, { sortIndex }]) => Math.max(max, sortIndex), 0);
		const entries: [string, StoredDraft][] = [];
		for (const content of contents) {
			const draft = {
				sortIndex: lastIndex + entries.length + 1,
				content: validateContent(content),
			};
			entries.push([toHex(random.getBytes(POLL_SALT_BYTES)), draft]);
			await yieldControl();
		}
		await this.table.putRecords(entries);
		this.publishDrafts();
		return entries.map(([id]) => id);
	}

	async updateDraft(draftId: string, content: DraftContent): Promise<void> {
		await this.table.putRecord(draftId, {
			...this.requireDraft(draftId),
			content: validateContent(content),
		});
		this.publishDrafts();
	}

	async deleteDraft(draftId: string): Promise<void> {
		await this.table.deleteRecords([draftId]);
		this.publishDrafts();
	}

	publishDrafts(): void {
		this.context.emitUpdate({
			type: 'draftsChanged',
			groupId: this.context.groupId,
			drafts: this.listDrafts(),
		});
	}

	private requireDraft(draftId: string): StoredDraft {
		const draft = this.table.getRecord(draftId);
		if (!draft) throw new EngineError('draftNotFound', `draftId ${draftId} is unknown`);
		return draft;
	}
}
