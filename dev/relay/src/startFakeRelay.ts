import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';
import { createHttpApp, FAULTS_PATH } from './createHttpApp';
import { FakeRelay } from './FakeRelay';
import { MAX_REQUEST_BYTES } from './requestSchemas';
import { SocketSession } from './SocketSession';

/** Serves an empty in-memory relay on 127.0.0.1. */
export async function startFakeRelay({
	port,
}: {
	port: number;
}): Promise<{ baseUrl: string; stop(): Promise<void> }> {
	const relay = new FakeRelay((delayMs, callback) => setTimeout(callback, delayMs));
	const handleRequest = getRequestListener(createHttpApp(relay).fetch, {
		overrideGlobalObjects: false,
	});
	const server = createServer((request, response) => {
		if (relay.faults.isOffline && request.url !== FAULTS_PATH) request.socket.destroy();
		else void handleRequest(request, response);
	});

	new WebSocketServer({
		server,
		maxPayload: MAX_REQUEST_BYTES,
		verifyClient: () => !relay.faults.isOffline,
	}).on('connection', (socket, { url = '' }) => {
		const session = new SocketSession(relay, url, socket);
		socket.on('message', (data) => session.handleFrame(String(data)));
		socket.on('error', () => session.handleClose());
		socket.on('close', () => session.handleClose());
	});

	await once(server.listen(port, '127.0.0.1'), 'listening');
	return {
		baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		async stop() {
			relay.updateFaults({ isOffline: true });
			server.close().closeAllConnections();
			await once(server, 'close');
		},
	};
}
