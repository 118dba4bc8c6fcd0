import { Hono, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import * as v from 'valibot';
import { createReceiptFilter, createTypeFilter, type FakeGroup } from './FakeGroup';
import type { FakeRelay } from './FakeRelay';
import { FakeRelayError, type Schemas, STATUS_BY_ERROR_CODE } from './FakeRelayError';
import {
	eventBatchSchema,
	eventQuerySchema,
	MAX_ICON_BYTES,
	MAX_REQUEST_BYTES,
	parseInput,
	parseJson,
	receiptQuerySchema,
} from './requestSchemas';

/** `PATCH` it with any fields of `Faults`. It answers even while the relay is offline. */
export const FAULTS_PATH = '/faults';

type HttpApp = Hono<{ Variables: { group: FakeGroup } }>;

const faultsSchema = v.partial(
	v.strictObject({
		delayMs: v.pipe(v.number(), v.minValue(0)),
		isOffline: v.boolean(),
		refusalCode: v.nullable(
			v.picklist(Object.keys(STATUS_BY_ERROR_CODE) as Schemas['ErrorCode'][]),
		),
	}),
);

function limitBodySize(maxSize: number): MiddlewareHandler {
	return bodyLimit({
		maxSize,
		onError() {
			throw new FakeRelayError('body_too_large', `body: exceeds ${maxSize} bytes`);
		},
	});
}

export function createHttpApp(relay: FakeRelay): HttpApp {
	const app: HttpApp = new Hono();
	app.use(cors());
	app.onError((error) => {
		if (!(error instanceof FakeRelayError)) throw error;
		// A connection with an unread request body cannot be reused.
		return Response.json(error.body, {
			status: error.body.status,
			headers: { Connection: 'close' },
		});
	});

	app.patch(FAULTS_PATH, async ({ req, json }) => {
		relay.updateFaults(parseInput(faultsSchema, parseJson(await req.text())));
		return json(relay.faults);
	});

	app.use('/groups/:groupId/*', async ({ req, set }, next) => {
		await relay.waitForDelay();
		const token = req.header('Authorization')?.replace(/^Bearer /, '') ?? '';
		set('group', relay.authorizeGroup(req.param('groupId'), token));
		await next();
	});

	app.post(
		'/groups/:groupId/events',
		limitBodySize(MAX_REQUEST_BYTES),
		async ({ req, get, json }) => {
			relay.throwIfRefusing();
			const { events } = parseInput(eventBatchSchema, parseJson(await req.text()));
			return json(get('group').appendEvents(events));
		},
	);

	app.get('/groups/:groupId/events', ({ req, get, json }) => {
		const query = { since: req.query('since'), types: req.queries('types') };
		const { since, types } = parseInput(eventQuerySchema, query);
		return json(get('group').readPage(createTypeFilter(types), since));
	});

	app.post('/groups/:groupId/receipts/query', async ({ req, get, json }) => {
		const { since, voteIds } = parseInput(receiptQuerySchema, parseJson(await req.text()));
		return json(get('group').readPage(createReceiptFilter(voteIds), since));
	});

	app.put('/groups/:groupId/icon', limitBodySize(MAX_ICON_BYTES), async ({ req, get, body }) => {
		relay.throwIfRefusing();
		get('group').writeIcon(req.query('hash') ?? '', await req.arrayBuffer());
		return body(null, 204);
	});

	app.get('/groups/:groupId/icon', ({ req, get, body }) => {
		const icon = get('group').readIcon(req.query('hash') ?? '');
		return body(icon, 200, { 'Content-Type': 'application/octet-stream' });
	});

	return app;
}
