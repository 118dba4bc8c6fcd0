import { parseInviteLink } from '@hallvote/protocol';
import { TestGroup } from '@hallvote/protocol/test/TestGroup';
import { TestRoom } from '../../test/TestRoom';

const ICON = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);
const GEOFENCE = { type: 'circle', center: { latitude: 51.5, longitude: 0 }, radiusMeters: 100 };

let room, admin;

const getGroup = (phone) => phone.views.groups.get(room.groupId);

/** Passes the admin's control events that match `predicate` to `phone`. */
async function deliverControlEvents(phone, predicate) {
	const { codec } = new TestGroup(1, parseInviteLink(admin.engine.getInviteLink(room.groupId)));
	const { eventStore } = admin.getMeshGroup(room.groupId);
	const eventIds = await eventStore.listEventIds('control');
	for (const envelope of await eventStore.getEnvelopes('control', eventIds)) {
		if (predicate(codec.decryptEnvelope(envelope)))
			await phone.receiveEvent(room.groupId, { envelope });
	}
}

async function addDisconnectedMember() {
	const phone = await room.addPhone();
	await phone.engine.joinGroup(admin.engine.getInviteLink(room.groupId));
	return phone;
}

beforeEach(async () => {
	room = await TestRoom.create(true);
	admin = room.admin;
});

it('keeps the icon and the geofence that two disconnected admins set', async () => {
	const coAdmin = await room.addCoAdmin();
	coAdmin.transport.disconnect(admin.transport);
	await admin.engine.setGroupIcon(room.groupId, ICON);
	await coAdmin.engine.setGeofence(room.groupId, GEOFENCE);

	coAdmin.transport.connect(admin.transport);
	await room.waitForDelivery();

	expect(getGroup(admin)).toMatchObject({ iconUri: expect.any(String), geofence: GEOFENCE });
});

it('does not restore a cleared geofence when a disconnected admin changes the icon twice', async () => {
	await admin.engine.setGeofence(room.groupId, GEOFENCE);
	const coAdmin = await room.addCoAdmin();
	coAdmin.transport.disconnect(admin.transport);
	await coAdmin.engine.setGeofence(room.groupId, null);
	await admin.engine.setGroupIcon(room.groupId, ICON);
	await admin.engine.setGroupIcon(room.groupId, null);

	coAdmin.transport.connect(admin.transport);
	await room.waitForDelivery();

	expect([getGroup(admin).geofence, getGroup(coAdmin).geofence]).toEqual([null, null]);
});

it('keeps the geofence of a co-admin who has not received the first settings', async () => {
	const coAdmin = await addDisconnectedMember();
	await admin.engine.addAdmin(room.groupId, coAdmin.engine.getMemberCode(room.groupId));
	await deliverControlEvents(coAdmin, ({ type }) => type === 'admin.add');
	await coAdmin.engine.setGeofence(room.groupId, GEOFENCE);

	coAdmin.transport.connect(admin.transport);
	await room.waitForDelivery();

	expect(getGroup(admin).geofence).toEqual(GEOFENCE);
});

describe('a geofenced poll that opens after an icon change', () => {
	let member, pollId;

	beforeEach(async () => {
		member = await addDisconnectedMember();
		await admin.engine.setGeofence(room.groupId, GEOFENCE);
		await admin.engine.setGroupIcon(room.groupId, ICON);
		pollId = await room.openPoll({ isGeofenced: true });
	});

	it('stays hidden while the geofence change is missing', async () => {
		await deliverControlEvents(member, ({ payload }) => payload.changedSetting !== 'geofence');

		expect(member.views.polls.has(pollId)).toBe(false);
	});

	it('is shown while the icon change is missing', async () => {
		await deliverControlEvents(member, ({ payload }) => payload.changedSetting !== 'iconHash');

		expect(member.views.polls.has(pollId)).toBe(true);
	});
});
