import { compareStrings } from '../encoding/text';
import {
	EDITABLE_SETTINGS,
	type EditableSetting,
	type GroupSettings,
	type SignedEvent,
} from '../events/event';

type UpdateEvent = SignedEvent<'group.update'>;

function selectLaterEvent(current: UpdateEvent | undefined, next: UpdateEvent): UpdateEvent {
	if (current === undefined) return next;
	const order =
		next.payload.version - current.payload.version ||
		compareStrings(current.signature, next.signature);
	return order <= 0 ? current : next;
}

/** Merges `group.update` events, one setting at a time. The outcome does not depend on their order. */
export class SettingsState {
	private latestEvent?: UpdateEvent;
	private readonly eventsBySetting: Partial<Record<EditableSetting, UpdateEvent>> = {};

	applyEvent(event: UpdateEvent): void {
		const { changedSetting } = event.payload;
		this.latestEvent = selectLaterEvent(this.latestEvent, event);
		for (const setting of changedSetting ? [changedSetting] : EDITABLE_SETTINGS) {
			this.eventsBySetting[setting] = selectLaterEvent(this.eventsBySetting[setting], event);
		}
	}

	getSettings(): GroupSettings | undefined {
		if (!this.latestEvent) return undefined;
		const { version, name, createdAt } = this.latestEvent.payload;
		return {
			version,
			name,
			createdAt,
			geofence: this.eventsBySetting.geofence?.payload.geofence ?? null,
			iconHash: this.eventsBySetting.iconHash?.payload.iconHash ?? null,
		};
	}

	getGeofenceVersion(): number {
		return this.eventsBySetting.geofence?.payload.version ?? 0;
	}
}
