import type { TestPhone } from '@hallvote/engine/test/TestPhone';
import type { TestRoom } from '@hallvote/engine/test/TestRoom';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, BackHandler, Dimensions, type Role } from 'react-native';
import { App } from '../src/App';
import { startEngine } from '../src/providers/startEngine';
import { FakeDevice } from './FakeDevice';

jest.mock('../src/providers/startEngine');

/** Long enough for a sheet or a dialog to finish its animation. */
const ANIMATION_TIME_MS = 300;
/** React Native's Jest preset reports a `fontScale` of 2. */
const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Replaces `emitter.addEventListener`, and returns the live set of its listeners. */
function captureListeners<Listener>(emitter: typeof AppState | typeof BackHandler): Set<Listener> {
	const listeners = new Set<Listener>();
	emitter.addEventListener = jest.fn((_type, listener) => {
		listeners.add(listener);
		return { remove: () => void listeners.delete(listener) };
	});
	return listeners;
}

/** The whole app on the engine of `phone`, which a test can also call directly inside `act`. */
export class TestApp {
	readonly device = new FakeDevice();
	private readonly appStateListeners = captureListeners<(state: AppStateStatus) => void>(AppState);
	private readonly backListeners = captureListeners<() => boolean>(BackHandler);

	constructor(
		private readonly room: TestRoom,
		private readonly phone: TestPhone,
	) {
		AppState.currentState = 'active';
		Dimensions.set({ window: WINDOW });
		jest.mocked(startEngine).mockImplementation(async () => phone.engine);
	}

	async launch(): Promise<void> {
		render(<App services={this.device.createServices(this.phone, this.room.clock)} />);
		await this.waitUntilIdle();
	}

	/** Launches the app, and opens the hub of the room's group. */
	async launchInGroup(): Promise<void> {
		await this.launch();
		await this.press(/^Board,/);
	}

	/** Closes the app, so that the next launch has only what was stored. */
	async terminate(): Promise<void> {
		screen.unmount();
		await this.waitUntilIdle();
		await this.phone.start();
	}

	async press(name: string | RegExp, role: Role = 'button'): Promise<void> {
		fireEvent.press(screen.getByRole(role, { name }));
		await this.waitUntilIdle();
	}

	async typeText(label: string, text: string): Promise<void> {
		fireEvent.changeText(screen.getByLabelText(label), text);
		await this.waitUntilIdle();
	}

	async scanCode(text: string): Promise<void> {
		fireEvent(screen.getByTestId('camera', { includeHiddenElements: true }), 'codeScanned', text);
		await this.waitUntilIdle();
	}

	async openDeepLink(url: string): Promise<void> {
		act(() => this.device.deepLinkListeners.forEach((listener) => listener(url)));
		await this.waitUntilIdle();
	}

	/** Android calls the newest listener first, and stops at one that handles the press. */
	async pressHardwareBack(): Promise<void> {
		act(
			() =>
				void Array.from(this.backListeners)
					.reverse()
					.some((listener) => listener()),
		);
		await this.waitUntilIdle();
	}

	async setAppState(state: AppStateStatus): Promise<void> {
		AppState.currentState = state;
		act(() => this.appStateListeners.forEach((listener) => listener(state)));
		await this.waitUntilIdle();
	}

	/** Advances both the engines' virtual clock and the screens' timers. */
	async advanceTime(durationMs: number): Promise<void> {
		await act(() => this.room.clock.advanceTime(durationMs));
		await act(() => jest.advanceTimersByTimeAsync(durationMs));
	}

	/** Lets promises and animations finish. No time passes for the engines, so nothing is delivered. */
	private async waitUntilIdle(): Promise<void> {
		await act(() => this.room.clock.advanceTime(0));
		await act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIME_MS));
	}
}
