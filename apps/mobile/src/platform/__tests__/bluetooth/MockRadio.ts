import { EventEmitter } from 'node:events';
import type { VirtualClock } from '@hallvote/mesh/test/VirtualClock';
import type { MockBlePlxModule } from './MockBlePlxModule';
import type { MockPeripheralModule } from './MockPeripheralModule';

export type PlatformName = 'android' | 'ios';

export const AIR_LATENCY_MS = 20;

/** One GATT connection between two mock Bluetooth stacks. */
export interface MockLink {
	central: MockBlePlxModule;
	peripheral: MockPeripheralModule;
	mtu: number;
}

/** What the mock native modules of all phones share. */
export class MockRadio {
	readonly peripherals = new Map<string, MockPeripheralModule>();
	readonly links = new Set<MockLink>();

	constructor(readonly clock: VirtualClock) {}

	sleep(durationMs = AIR_LATENCY_MS) {
		return new Promise<void>((resolve) => this.clock.setTimer(durationMs, resolve));
	}

	disconnect(link: MockLink) {
		if (!this.links.delete(link)) return;
		link.central.handleDisconnection(link);
		link.peripheral.handleUnsubscription(link);
	}
}

/** Delivers events asynchronously and in order, as React Native does. */
export class NativeEvents {
	private readonly emitter = new EventEmitter().setMaxListeners(0);

	addListener(eventName: string, listener) {
		this.emitter.on(eventName, listener);
		return { remove: () => this.emitter.off(eventName, listener) };
	}

	emit(eventName: string, payload: unknown) {
		void Promise.resolve().then(() => this.emitter.emit(eventName, payload));
	}

	countListeners(...eventNames: string[]) {
		return eventNames.reduce((count, name) => count + this.emitter.listenerCount(name), 0);
	}
}
