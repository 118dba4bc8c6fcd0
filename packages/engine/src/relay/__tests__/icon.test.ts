import { toBase64 } from '@hallvote/protocol';
import { createErrorResponse, RelayRoom } from './RelayRoom';

const ICON = Uint8Array.of(0xff, 0xd8, 0xff, 1, 2, 3);
const ICON_URI = `data:image/jpeg;base64,${toBase64(ICON)}`;

let room, member;

const getIconUri = (phone) => phone.views.groups.get(room.groupId).iconUri;
const isIconRequest = (request) => request.url.includes('/icon');

async function setIcon(icon) {
	await room.admin.engine.setGroupIcon(room.groupId, icon);
	await room.waitForDelivery();
}

beforeEach(async () => {
	room = await RelayRoom.create();
	member = await room.addOnlineMember();
});

it('shows a member the latest icon', async () => {
	await setIcon(Uint8Array.of(0xff, 0xd8, 0xff, 9));

	await setIcon(ICON);

	expect(getIconUri(member)).toBe(ICON_URI);
});

it('transfers the icon once per phone, also across restarts', async () => {
	await setIcon(ICON);
	const phones = [room.admin, await room.addOnlineMember()];

	for (const phone of phones) await phone.restart();
	await room.waitForRetry();

	const requests = phones.flatMap(({ relayNetwork }) =>
		relayNetwork.requests.map(({ request }) => request),
	);
	expect(requests.filter(isIconRequest).map(({ method }) => method)).toEqual(['PUT', 'GET']);
});

it('downloads an icon that is uploaded after its group.update', async () => {
	room.admin.relayNetwork.interceptRequest = (request) =>
		isIconRequest(request) ? createErrorResponse(503) : undefined;
	await setIcon(ICON);

	room.admin.relayNetwork.interceptRequest = undefined;
	await room.clock.advanceTime(60_000);

	expect(getIconUri(member)).toBe(ICON_URI);
});

it('downloads the icon again after receiving other bytes', async () => {
	member.relayNetwork.interceptRequest = () => new Response(ICON);
	await setIcon(ICON);
	expect(getIconUri(member)).toBeNull();

	member.relayNetwork.interceptRequest = undefined;
	await room.waitForRetry();

	expect(getIconUri(member)).toBe(ICON_URI);
});

it('uploads the icon again in a new epoch', async () => {
	await setIcon(ICON);

	room.getRelayGroup().deleteData();
	await room.waitForRetry();

	expect(getIconUri(await room.addOnlineMember())).toBe(ICON_URI);
});
