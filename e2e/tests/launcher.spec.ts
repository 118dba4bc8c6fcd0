import { createTemporaryDatabase } from '@hallvote/launcher/database';
import { startPreviewServer } from '@hallvote/launcher/previewServer';
import { startRelayServer } from '@hallvote/launcher/relayServer';
import { formatLoopbackUrl, RELAY_PORT } from '@hallvote/launcher/settings';
import { expect, test } from '@playwright/test';
import getPort from 'get-port';
import { getButton } from '../support/screens';

// Every other test uses a bundle, which Vite builds in a different way.
test('the development server renders the app', async ({ page }) => {
	const port = await getPort();
	const server = await startPreviewServer({ port, relayPort: RELAY_PORT });

	try {
		await page.goto(`${formatLoopbackUrl(port)}/phone?id=A`);

		await expect(getButton(page, 'Create a group')).toBeVisible();
	} finally {
		await server.stop();
	}
});

test('starting the relay on a missing database names the cause and the fix', async () => {
	const database = await createTemporaryDatabase();
	await database.drop();
	const [port, previewPort] = [await getPort(), await getPort()];

	const startup = startRelayServer({ databaseUrl: database.url, port, previewPort });

	await expect(startup).rejects.toThrow(/does not exist\n.*set DATABASE_URL/);
});
