import { CONTROL_LOG_ID } from '@hallvote/mesh';
import type { GroupContext } from '../../group/GroupContext';
import type { SuppressionDelay } from './SuppressionDelay';
import type { UploadPositions } from './UploadPositions';
import type { UploadQueue } from './UploadQueue';

/** The control events that the relay lacks. Admins are few, so only a member delays them. */
export function createControlLogQueue(
	group: GroupContext,
	positions: UploadPositions,
	delay: SuppressionDelay,
): UploadQueue {
	return {
		async peekBatch() {
			const eventIds = await positions.listUnsettledIds(CONTROL_LOG_ID);
			const dueIds = group.hasAdminRole() ? eventIds : delay.selectDueIds(eventIds);
			return dueIds.length > 0 ? positions.createBatch(CONTROL_LOG_ID, dueIds) : undefined;
		},
	};
}

/** The votes that an admin did not download, newest poll first, for co-admins elsewhere. */
export function createVoteLogQueue(group: GroupContext, positions: UploadPositions): UploadQueue {
	return {
		async peekBatch() {
			for (const poll of group.state.listPolls().reverse()) {
				const voteIds = await positions.listUnsettledIds(poll.id);
				if (voteIds.length > 0) return positions.createBatch(poll.id, voteIds);
			}
			return undefined;
		},
	};
}
