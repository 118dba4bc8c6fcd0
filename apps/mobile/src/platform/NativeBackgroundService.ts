import type { Logger } from '@hallvote/mesh';
import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { requestNotifications } from 'react-native-permissions';
import type { BackgroundService } from '../providers/PlatformServices';
import type { PermissionObserver } from './NativePermissionService';

type TaskNotification = Parameters<BackgroundService['startTask']>[0];

const NOTIFICATION_COLOR = '#145FC2';

/**
 * On Android, a foreground service with a headless task, without which React Native stops its
 * timers. On iOS, a request for time to finish sending; Bluetooth traffic wakes the app after that.
 */
export class NativeBackgroundService implements BackgroundService {
	/** Defined from `startTask` until `stopTask`. */
	private notification?: TaskNotification;
	private isBluetoothGranted = false;
	private isStarted = false;
	private finishTask?: () => void;

	constructor(
		permissions: PermissionObserver,
		private readonly logger: Logger,
	) {
		// This also runs on returning to the foreground, which retries a start that Android refused.
		permissions.observePermission('bluetooth', (status) => {
			this.isBluetoothGranted = status === 'granted';
			void this.startService();
		});
		// iOS ends a task after about 30 s in the background, and the next screen lock needs a new one.
		BackgroundActions.on('expiration', () => (this.isStarted = false));
	}

	async startTask(notification: TaskNotification): Promise<void> {
		this.notification = notification;
		await this.startService();
	}

	// The library stops the service when its task returns. Stopping it directly crashes the app if
	// Android has not finished starting it.
	async stopTask(): Promise<void> {
		this.notification = undefined;
		this.finishTask?.();
	}

	private async startService(): Promise<void> {
		// Android 14 crashes a connectedDevice service that has no Bluetooth permission.
		if (!this.notification || !this.isBluetoothGranted || this.isStarted) return;
		this.isStarted = true;
		try {
			await BackgroundActions.start(() => this.runTask(), {
				taskName: 'mesh',
				taskTitle: this.notification.title,
				taskDesc: this.notification.description,
				taskIcon: { name: 'ic_notification', type: 'drawable' },
				color: NOTIFICATION_COLOR,
				foregroundServiceType: ['connectedDevice'],
			});
		} catch (error) {
			this.isStarted = false;
			this.logger.warn('Starting the background task failed', error);
			return;
		}
		if (Platform.OS === 'android') await this.requestNotificationPermission();
	}

	/** From Android 13, the service runs without this permission, but its notification is hidden. */
	private async requestNotificationPermission(): Promise<void> {
		try {
			const { status } = await requestNotifications();
			// Android has discarded a notification that was posted before the grant.
			if (status === 'granted' && this.notification) await BackgroundActions.updateNotification({});
		} catch (error) {
			this.logger.warn('Showing the notification of the background task failed', error);
		}
	}

	private async runTask(): Promise<void> {
		while (this.notification) {
			await new Promise<void>((resolve) => (this.finishTask = resolve));
		}
		this.isStarted = false;
	}
}
