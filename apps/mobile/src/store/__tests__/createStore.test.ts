import { TEST_DRAFT, TestRoom, YES } from '@hallvote/engine/test/TestRoom';
import { MAX_CHAT_MESSAGE_COUNT } from '../chatSlice';
import { createStore } from '../createStore';
import { engineUpdated } from '../engineUpdated';
import { selectChatMessages } from '../selectors';

describe('createStore', () => {
	it('holds nothing of a group after it is left', async () => {
		const room = await TestRoom.create();
		const { engine } = room.admin;
		const store = createStore();
		engine.subscribe((update) => store.dispatch(engineUpdated(update)));
		await room.castVote(await room.addMember(), await room.openPoll(), YES);
		await engine.createDrafts(room.groupId, [TEST_DRAFT]);
		engine.sendChatMessage(room.groupId, 'Hello');

		await engine.leaveGroup(room.groupId);
		await room.waitForDelivery();

		expect(store.getState()).toEqual(createStore().getState());
	});

	it('drops the oldest chat message past the limit', () => {
		const store = createStore();

		for (let index = 0; index <= MAX_CHAT_MESSAGE_COUNT; index++) {
			store.dispatch(
				engineUpdated({
					type: 'chatMessageAdded',
					message: { id: String(index), groupId: 'group' },
				}),
			);
		}

		const messages = selectChatMessages(store.getState(), 'group');
		expect(messages).toHaveLength(MAX_CHAT_MESSAGE_COUNT);
		expect(messages.at(-1)?.id).toBe('1');
	});
});
