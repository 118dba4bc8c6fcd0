import { startFakeRelay } from '@hallvote/fake-relay';
import { startTemporaryRelayServer } from '@hallvote/launcher/relayServer';
import type { Service } from '@hallvote/launcher/Service';
import { formatLoopbackUrl, PREVIEW_PORT } from '@hallvote/launcher/settings';
import { computeSha256 } from '@hallvote/protocol';
import { expect, test } from '@playwright/test';
import getPort from 'get-port';
import { randomUUID } from 'node:crypto';
import { createEnvelope, RelayTestClient } from '../support/RelayTestClient';

const START_FUNCTIONS = { 'the server': startTemporaryRelayServer, 'the fake': startFakeRelay };
const ICON = Uint8Array.of(0, 1, 254, 255);

const createVotes = (length: number) => Array.from({ length }, () => createEnvelope('vote'));
const createReceipt = (voteId: string) => createEnvelope('vote.receipt', { voteIds: [voteId] });
const getIconPath = (icon: Uint8Array) => `/icon?hash=${computeSha256(icon)}`;

for (const [name, startRelay] of Object.entries(START_FUNCTIONS)) {
	test.describe(name, () => {
		let port: number;
		let relay: Service;
		let client: RelayTestClient;

		test.beforeAll(async () => {
			port = await getPort();
			relay = await startRelay({ port, previewPort: PREVIEW_PORT });
		});
		test.afterAll(() => relay.stop());
		test.beforeEach(() => {
			client = new RelayTestClient(formatLoopbackUrl(port));
		});

		test('has no epoch before the first upload', async () => {
			expect(await client.getPage()).toEqual({
				events: [],
				nextSince: 0,
				hasMore: false,
				epoch: null,
			});
		});

		test('returns uploaded events in order, in the acknowledged epoch', async () => {
			const events = [createEnvelope('poll.upsert'), createEnvelope('vote')];

			const { epoch } = await client.postEvents(events);

			expect(await client.getPage()).toEqual({ events, nextSince: 2, hasMore: false, epoch });
		});

		test('moves the cursor past the events that a filter excludes', async () => {
			const pollEvent = createEnvelope('poll.state');
			await client.postEvents([pollEvent, ...createVotes(2)]);

			const page = await client.getPage('types=poll.upsert&types=poll.state');

			expect(page).toMatchObject({ events: [pollEvent], nextSince: 3 });
		});

		test('continues after 500 events on the next page', async () => {
			const lastVotes = createVotes(1);
			await client.postEvents(createVotes(500));
			await client.postEvents(lastVotes);

			const { hasMore, nextSince } = await client.getPage();

			expect(hasMore).toBe(true);
			expect((await client.getPage(`since=${nextSince}`)).events).toEqual(lastVotes);
		});

		test('answers a cursor past its last event with a lower cursor', async () => {
			await client.postEvents(createVotes(2));

			expect((await client.getPage('since=1000')).nextSince).toBe(2);
		});

		test('stores an identical envelope once', async () => {
			const votes = createVotes(1);

			await client.postEvents(votes);
			await client.postEvents(votes);

			expect((await client.getPage()).events).toEqual(votes);
		});

		test('stores different envelopes that share an id', async () => {
			const id = randomUUID();
			const events = [createEnvelope('vote', { id }), createEnvelope('vote', { id })];

			await client.postEvents(events);

			expect((await client.getPage()).events).toEqual(events);
		});

		for (const [description, invalidEvent] of Object.entries({
			'a chat message': createEnvelope('chat'),
			'a short nonce': createEnvelope('vote', { nonce: 'AAAA' }),
			'an unknown field': createEnvelope('vote', { hops: 1 }),
			'a receipt without voteIds': createEnvelope('vote.receipt'),
		})) {
			test(`refuses a whole batch for ${description}, and names its index`, async () => {
				const error = await client.postEvents([createEnvelope('vote'), invalidEvent]);

				expect(error).toMatchObject({ status: 422, refusedEventIndexes: [1] });
				expect((await client.getPage()).events).toEqual([]);
			});
		}

		test('refuses a batch of 501 events', async () => {
			const error = await client.postEvents(createVotes(501));

			expect(error).toMatchObject({ status: 422, refusedEventIndexes: [] });
		});

		test('refuses a request with a wrong token', async () => {
			client.token = '0'.repeat(64);

			expect(await client.getPage()).toMatchObject({ status: 401, code: 'unauthorized' });
		});

		test('closes a socket with a wrong token', async () => {
			client.token = '0'.repeat(64);

			const { firstMessage, closeCode } = await client.openSubscription(['vote']);

			expect(firstMessage).toMatchObject({ type: 'error', error: { status: 401 } });
			expect(await closeCode).toBe(4401);
		});

		test('answers a receipt query with only the requested receipts', async () => {
			const voteId = randomUUID();
			const receipt = createReceipt(voteId);
			await client.postEvents([createReceipt(randomUUID()), receipt]);

			const page = await client.postJson('/receipts/query', { since: 0, voteIds: [voteId] });

			expect(page.events).toEqual([receipt]);
		});

		test('returns an icon by its hash', async () => {
			await client.sendRequest('PUT', getIconPath(ICON), ICON);

			const response = await client.sendRequest('GET', getIconPath(ICON));

			expect(new Uint8Array(await response.arrayBuffer())).toEqual(ICON);
		});

		test('stores no icon under the hash of other bytes', async () => {
			const putResponse = await client.sendRequest('PUT', getIconPath(ICON), Uint8Array.of(7));
			const getResponse = await client.sendRequest('GET', getIconPath(ICON));

			expect([putResponse.status, getResponse.status]).toEqual([422, 404]);
		});

		test('refuses an icon over 512 KiB', async () => {
			const icon = new Uint8Array(512 * 1_024 + 1);

			expect((await client.sendRequest('PUT', getIconPath(icon), icon)).status).toBe(413);
		});

		test('allows the preview to upload across origins', async () => {
			const response = await client.sendRequest('OPTIONS', '/icon', undefined, {
				Origin: formatLoopbackUrl(PREVIEW_PORT),
				'Access-Control-Request-Method': 'PUT',
				'Access-Control-Request-Headers': 'authorization,content-type',
			});

			expect(response.ok).toBe(true);
			expect(response.headers.get('Access-Control-Allow-Headers')).toMatch(/authorization/i);
		});

		test('starts a subscription with the stored events after since', async () => {
			const votes = createVotes(3);
			await client.postEvents(votes);

			const { firstMessage } = await client.openSubscription(['vote'], 1);

			expect(firstMessage).toMatchObject({ type: 'event', events: votes.slice(1), nextSince: 3 });
		});

		test('sends live events of the subscribed types only', async () => {
			const socket = await client.openSubscription(['poll.state']);
			const pollEvent = createEnvelope('poll.state');

			await client.postEvents([createEnvelope('vote'), pollEvent]);

			expect(await socket.readMessage()).toMatchObject({ events: [pollEvent], nextSince: 2 });
		});

		test('sends the stored and then the live receipts of a watched vote', async () => {
			const voteId = randomUUID();
			const [storedReceipt, liveReceipt] = [createReceipt(voteId), createReceipt(voteId)];
			await client.postEvents([storedReceipt]);
			const socket = await client.openSubscription(['poll.state']);

			socket.sendMessage({ type: 'watchReceipts', voteIds: [voteId] });
			expect(await socket.readMessage()).toEqual({ type: 'receipt', events: [storedReceipt] });

			await client.postEvents([createReceipt(randomUUID()), liveReceipt]);
			expect(await socket.readMessage()).toEqual({ type: 'receipt', events: [liveReceipt] });
		});

		test('acknowledges an upload on the socket once it is stored', async () => {
			await client.postEvents([createEnvelope('poll.state')]);
			const socket = await client.openSubscription(['poll.state']);
			const events = createVotes(1);

			socket.sendMessage({ type: 'event', requestId: 7, events });

			expect(await socket.readMessage()).toMatchObject({ type: 'ack', requestId: 7 });
			expect((await client.getPage('types=vote')).events).toEqual(events);
		});

		test('answers a ping', async () => {
			const socket = await client.openSubscription(['vote']);

			socket.sendMessage({ type: 'ping' });

			expect(await socket.readMessage()).toEqual({ type: 'pong' });
		});
	});
}
