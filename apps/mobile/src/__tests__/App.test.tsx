import { EngineError } from '@hallvote/engine';
import { act, screen } from '@testing-library/react-native';
import { createMemberScenario, createNewcomerScenario } from '../../test/scenarios';
import { startEngine } from '../providers/startEngine';

describe('start-up', () => {
	it('shows the launch screen until the engine has started', async () => {
		const { app } = await createNewcomerScenario();
		jest.mocked(startEngine).mockReturnValueOnce(new Promise(() => {}));

		await app.launch();

		expect(screen.getByRole('progressbar', { name: 'Hallvote' })).toBeOnTheScreen();
	});

	it('can be retried after a failure', async () => {
		const { app } = await createNewcomerScenario();
		jest.mocked(startEngine).mockRejectedValueOnce(new Error('keychain is locked'));
		await app.launch();

		await app.press('Try again');

		expect(screen.getByRole('button', { name: 'Scan to join' })).toBeOnTheScreen();
	});

	it('asks for an update if the stored format is newer', async () => {
		const { app } = await createNewcomerScenario();
		jest
			.mocked(startEngine)
			.mockRejectedValueOnce(new EngineError('storageVersionUnsupported', 'version 2'));

		await app.launch();

		expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
	});
});

describe('lifecycle', () => {
	it('tells the engine about the background, but not about the inactive state', async () => {
		const { phone, app } = await createMemberScenario();
		await app.launch();
		const setForeground = jest.spyOn(phone.engine, 'setForeground');

		for (const state of ['inactive', 'active', 'background', 'active'])
			await app.setAppState(state);

		expect(setForeground.mock.calls).toEqual([[false], [true]]);
	});

	it('starts no background task outside a meeting', async () => {
		const { app } = await createNewcomerScenario();

		await app.launch();

		expect(app.device.isBackgroundTaskRunning).toBe(false);
	});

	it('runs the background task during a meeting', async () => {
		const { room, app } = await createMemberScenario();
		await app.launch();

		await act(() => room.openPoll());

		expect(app.device.isBackgroundTaskRunning).toBe(true);
	});

	it('stops the background task when the app is unmounted', async () => {
		const { room, app } = await createMemberScenario();
		await app.launch();
		await act(() => room.openPoll());

		await app.terminate();

		expect(app.device.isBackgroundTaskRunning).toBe(false);
	});

	it('stops the engine when the app is unmounted', async () => {
		const { phone, app } = await createMemberScenario();
		await app.launch();
		const stop = jest.spyOn(phone.engine, 'stop');

		await app.terminate();

		expect(stop).toHaveBeenCalledTimes(1);
	});

	it('shows a failure to store an incoming event', async () => {
		const { room, phone, app } = await createMemberScenario();
		await app.launch();
		phone.storage.shouldFailWrites = true;

		await act(() => room.openPoll());

		expect(screen.getByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
	});
});

describe('a crashed screen', () => {
	async function crashInviteScreen(phone, app) {
		const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
		jest.spyOn(phone.engine, 'getInviteLink').mockImplementation(() => {
			throw new Error('render failed');
		});
		await app.press('Group menu');
		await app.press('Invite people');
		logError.mockRestore();
	}

	it('does not stop the engine from receiving', async () => {
		const { room, phone, app } = await createMemberScenario();
		await app.launchInGroup();
		await crashInviteScreen(phone, app);

		await act(() => room.openPoll());
		await app.press('Back to my groups');

		expect(screen.getByText('1 open poll')).toBeOnTheScreen();
	});

	it('does not repeat the link that launched the app', async () => {
		const { room, phone, app } = await createMemberScenario();
		app.device.launchUrl = phone.engine.getInviteLink(room.groupId);
		await app.launch();
		await crashInviteScreen(phone, app);

		await app.press('Back to my groups');

		expect(screen.getByRole('heading', { name: 'Your groups' })).toBeOnTheScreen();
	});
});
