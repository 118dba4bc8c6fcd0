import {
	MAX_CHAT_TEXT_LENGTH,
	MAX_GROUP_NAME_LENGTH,
	MAX_OPTION_LABEL_LENGTH,
	MAX_POLL_TITLE_LENGTH,
	MAX_WRITE_IN_LENGTH,
} from '@hallvote/protocol';
import { captureScreen } from '../../support/captureScreen';
import { expect, test } from '../../support/fixtures';
import {
	expectDeliveryState,
	fillField,
	getCard,
	getVisibleText,
	selectTab,
	tapButton,
} from '../../support/screens';
import { createDraftContent, seedGroup, seedOpenPoll, waitForPoll } from '../../support/seeding';
import { tapElement } from '../../support/tapElement';

function createSentence(length: number) {
	return ''.padEnd(length, 'Extraordinary general assembly of the neighbourhood associations. ');
}

test('the longest allowed texts', async ({ addPhone }) => {
	const admin = await addPhone();
	const voter = await addPhone();
	const name = createSentence(MAX_GROUP_NAME_LENGTH);
	const title = createSentence(MAX_POLL_TITLE_LENGTH);
	const optionLabels = [
		createSentence(MAX_OPTION_LABEL_LENGTH),
		'W'.repeat(MAX_OPTION_LABEL_LENGTH),
	];
	const groupId = await seedGroup(admin, [voter], { name });
	await waitForPoll(
		voter,
		await seedOpenPoll(
			admin,
			groupId,
			createDraftContent(title, { optionLabels, allowWriteIn: true }),
		),
	);

	const page = await voter.launchApp();
	await expect(getCard(page, name)).toBeVisible();
	await captureScreen(page, 'long-text-groups');
	await tapElement(getCard(page, name));
	await expect(getVisibleText(page, '1 nearby')).toBeVisible();
	await captureScreen(page, 'long-text-polls');

	await tapElement(getCard(page, title));
	await captureScreen(page, 'long-text-ballot');
	await fillField(page, 'Your answer', `A ${createSentence(MAX_WRITE_IN_LENGTH - 2)}`);
	await captureScreen(page, 'long-text-write-in');
	await tapButton(page, 'Submit vote');
	await expectDeliveryState(page, 'Counted');
	await tapButton(page, 'Back');

	await selectTab(page, 'Chat');
	await admin.engine.sendChatMessage(
		groupId,
		createSentence(MAX_CHAT_TEXT_LENGTH - 60).padEnd(MAX_CHAT_TEXT_LENGTH, 'W'),
	);
	await expect(getVisibleText(page, 'WWW')).toBeVisible();
	await fillField(page, 'Message the room', createSentence(MAX_CHAT_TEXT_LENGTH + 2));
	await captureScreen(page, 'long-text-chat');

	await tapButton(page, 'Group menu');
	await captureScreen(page, 'long-text-menu');
	await tapButton(page, 'Invite people');
	await captureScreen(page, 'long-text-invite');
});
