import { SAMPLE_GROUP_NAME } from '@hallvote/preview/voters/samplePolls';
import { expect, type Page } from '@playwright/test';
import { downloadSharedFile } from './files';
import type { Phone } from './Phone';
import { tapElement } from './tapElement';

/** A phone's page or frame, or an element of it. */
type Screen = Pick<Page, 'getByRole' | 'getByText'>;

export function getButton(screen: Screen, name: string | RegExp) {
	return screen.getByRole('button', { name, exact: true });
}

/** The label of a group's or a poll's card is its title, followed by its states. */
export function getCard(screen: Screen, title: string) {
	return screen.getByRole('button', { name: `${title}, ` });
}

/** For example `Yes: 1 vote, 100%` or `2 voters so far`. */
export function getTallyRow(screen: Screen, name: string | RegExp) {
	return screen.getByRole('group', { name, exact: true });
}

/** Screens lower in the navigation stack stay in the document. */
export function getVisibleText(screen: Screen, text: string | RegExp) {
	return screen.getByText(text).filter({ visible: true });
}

export async function expectDeliveryState(screen: Screen, state: string) {
	const deliveryTrack = screen.getByRole('progressbar', { name: 'Delivery' });
	await expect(deliveryTrack).toHaveAttribute('aria-valuetext', state);
}

export async function tapButton(screen: Screen, name: string | RegExp) {
	await tapElement(getButton(screen, name));
}

export async function tapDialogButton(screen: Screen, name: string | RegExp) {
	await tapElement(getButton(screen.getByRole('alertdialog'), name));
	await expect(screen.getByRole('alertdialog')).toBeHidden();
}

export async function fillField(screen: Screen, name: string, text: string) {
	await screen.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function selectTab(screen: Screen, name: 'Polls' | 'Chat' | 'Mesh' | 'Admin') {
	await tapElement(screen.getByRole('tab', { name }));
}

export async function launchGroupHub(phone: Phone) {
	const page = await phone.launchApp();
	await tapElement(getCard(page, SAMPLE_GROUP_NAME));
	return page;
}

export async function launchAdminTab(phone: Phone) {
	const page = await launchGroupHub(phone);
	await selectTab(page, 'Admin');
	return page;
}

export async function launchPoll(phone: Phone, pollTitle: string) {
	const page = await launchGroupHub(phone);
	await tapElement(getCard(page, pollTitle));
	return page;
}

export async function launchTally(phone: Phone, pollTitle: string) {
	const page = await launchAdminTab(phone);
	await tapButton(page, `Tally: ${pollTitle}`);
	return page;
}

/** Starts on Groups home, and ends on the invite. */
export async function createGroup(
	screen: Screen,
	name: string,
	options: { isRelayEnabled: boolean },
) {
	await tapButton(screen, 'Create a group');
	await fillField(screen, 'Group name', name);
	if (!options.isRelayEnabled)
		await tapElement(screen.getByRole('switch', { name: 'Use the relay' }));
	await tapButton(screen, 'Create group');
}

/** Starts on the Admin tab, and ends on the tally. */
export async function openYesNoPoll(screen: Screen, title: string) {
	await tapButton(screen, 'New poll');
	await fillField(screen, 'Question', title);
	await fillField(screen, 'Option 1', 'Yes');
	await fillField(screen, 'Option 2', 'No');
	await tapButton(screen, 'Save draft');
	await tapButton(screen, `Open: ${title}`);
	await tapDialogButton(screen, 'Open poll');
}

export async function castVote(screen: Screen, optionLabel: string) {
	await tapElement(screen.getByRole('radio', { name: optionLabel, exact: true }));
	await tapButton(screen, 'Submit vote');
}

export async function castWriteIn(screen: Screen, text: string) {
	await tapElement(screen.getByRole('radio', { name: 'Write in an answer' }));
	await fillField(screen, 'Your answer', text);
	await tapButton(screen, 'Submit vote');
}

/** Starts on the Admin tab, and returns the path of the exported file. */
export async function exportResults(page: Page, formatLabel: 'Excel' | 'CSV' | 'JSON') {
	await tapButton(page, 'Export');
	await tapElement(page.getByRole('radio', { name: formatLabel }));
	await tapButton(page, 'Share file');
	return downloadSharedFile(page);
}
