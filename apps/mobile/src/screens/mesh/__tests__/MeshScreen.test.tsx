import { act, screen } from '@testing-library/react-native';
import { createAdminScenario, createMemberScenario } from '../../../../test/scenarios';

async function launchMeshTab(app) {
	await app.launchInGroup();
	await app.press('Mesh', 'tab');
}

describe('MeshScreen', () => {
	it('counts a neighbour that connects', async () => {
		const { room, app } = await createAdminScenario();
		await launchMeshTab(app);

		await act(() => room.addMember());

		expect(screen.getByText('1 phone nearby')).toBeOnTheScreen();
	});

	it.each([
		[false, 'Disabled'],
		[true, 'Offline'],
	])(
		'with isRelayEnabled %s and no network, shows the relay as %s',
		async (isRelayEnabled, expectedText) => {
			const { app } = await createAdminScenario(isRelayEnabled);

			await launchMeshTab(app);

			expect(screen.getByText(expectedText)).toBeOnTheScreen();
		},
	);

	it('suggests restarting the app before the phone when Bluetooth stalls', async () => {
		const { room, phone, app } = await createMemberScenario();
		phone.transport.disconnect(room.admin.transport);
		phone.transport.setState({ bluetooth: 'on', isStalled: true });
		await room.waitForDelivery();

		await launchMeshTab(app);

		const steps = screen.getAllByText(/Restart/).map((step) => step.props.children);
		expect(steps).toEqual(['Restart the app first.', 'Still stuck? Restart your phone.']);
	});
});
