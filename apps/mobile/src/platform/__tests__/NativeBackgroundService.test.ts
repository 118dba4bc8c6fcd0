import { nativeModules } from './nativeModules';
import { AppRegistry, DeviceEventEmitter } from 'react-native';
import { requestNotifications } from 'react-native-permissions';
import { NativeBackgroundService } from '../NativeBackgroundService';
import { setPlatform } from './setPlatform';

const { start, stop, updateNotification } = nativeModules.RNBackgroundActions;
const NOTIFICATION = { title: 'Meeting', description: 'Passing votes on' };

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
	AppRegistry: { registerHeadlessTask: jest.fn() },
}));

function createService(permissionStatus = 'granted') {
	setPlatform('android');
	const observePermission = jest.fn();
	const service = new NativeBackgroundService({ observePermission }, { warn: jest.fn() });
	const reportPermission = observePermission.mock.calls[0][1];
	reportPermission(permissionStatus);
	return { service, reportPermission };
}

/** Android runs the task once the service is in the foreground. */
async function runHeadlessTask() {
	const [, provideTask] = jest.mocked(AppRegistry.registerHeadlessTask).mock.lastCall!;
	void provideTask()({});
	await jest.advanceTimersByTimeAsync(0);
}

it('starts one connectedDevice service for repeated calls', async () => {
	const { service } = createService();

	await service.startTask(NOTIFICATION);
	await service.startTask(NOTIFICATION);

	expect(start.mock.calls).toMatchObject([
		[{ taskTitle: 'Meeting', foregroundServiceType: ['connectedDevice'] }],
	]);
});

it('does not start without the Bluetooth permission', async () => {
	const { service } = createService('denied');

	await service.startTask(NOTIFICATION);

	expect(start).not.toHaveBeenCalled();
});

it('starts when the Bluetooth permission is granted later', async () => {
	const { service, reportPermission } = createService('denied');
	await service.startTask(NOTIFICATION);

	reportPermission('granted');

	expect(start).toHaveBeenCalledTimes(1);
});

it('retries a refused start on returning to the foreground', async () => {
	const { service, reportPermission } = createService();
	start.mockRejectedValueOnce(new Error('ForegroundServiceStartNotAllowedException'));
	await service.startTask(NOTIFICATION);

	reportPermission('granted');

	expect(start).toHaveBeenCalledTimes(2);
});

it('stops a running service', async () => {
	const { service } = createService();
	await service.startTask(NOTIFICATION);
	await runHeadlessTask();

	await service.stopTask();
	await jest.advanceTimersByTimeAsync(0);

	expect(stop).toHaveBeenCalledTimes(1);
});

it('defers stopping until Android has started the service', async () => {
	const { service } = createService();
	await service.startTask(NOTIFICATION);

	await service.stopTask();
	const stopCountWhileStarting = stop.mock.calls.length;
	await runHeadlessTask();

	expect([stopCountWhileStarting, stop.mock.calls.length]).toEqual([0, 1]);
});

it('keeps the service through a stop that is followed at once by a start', async () => {
	const { service } = createService();
	await service.startTask(NOTIFICATION);
	await runHeadlessTask();

	await Promise.all([service.stopTask(), service.startTask(NOTIFICATION)]);
	await jest.advanceTimersByTimeAsync(0);

	expect(stop).not.toHaveBeenCalled();
});

it('posts the notification again once notifications are allowed', async () => {
	const { service } = createService();

	await service.startTask(NOTIFICATION);

	expect(updateNotification.mock.calls).toMatchObject([[{ taskTitle: 'Meeting' }]]);
});

it('starts the service although notifications are refused', async () => {
	const { service } = createService();
	jest.mocked(requestNotifications).mockResolvedValueOnce({ status: 'blocked', settings: {} });

	await service.startTask(NOTIFICATION);

	expect(start).toHaveBeenCalledTimes(1);
});

it('posts no notification if the task stopped during the permission prompt', async () => {
	const { service } = createService();
	jest.mocked(requestNotifications).mockImplementationOnce(async () => {
		await service.stopTask();
		return { status: 'granted', settings: {} };
	});

	await service.startTask(NOTIFICATION);

	expect(updateNotification).not.toHaveBeenCalled();
});

it('does not request the notification permission on iOS', async () => {
	const { service } = createService();
	setPlatform('ios');

	await service.startTask(NOTIFICATION);

	expect(requestNotifications).not.toHaveBeenCalled();
});

it('replaces an expired iOS task on returning to the foreground', async () => {
	const { service, reportPermission } = createService();
	setPlatform('ios');
	await service.startTask(NOTIFICATION);
	DeviceEventEmitter.emit('expiration');

	reportPermission('granted');

	expect(start).toHaveBeenCalledTimes(2);
});
