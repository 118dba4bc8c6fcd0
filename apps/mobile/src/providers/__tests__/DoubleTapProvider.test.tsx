import { fireEvent, screen } from '@testing-library/react-native';
import { createMemberScenario } from '../../../test/scenarios';

function createTap(timeStamp, pageY = 500) {
	return { timeStamp, nativeEvent: { pageX: 200, pageY } };
}

describe('useDoubleTapGuard', () => {
	it.each([
		['ignores a second tap that lands on the confirm button', createTap(150), 1],
		['accepts a later tap at the same point', createTap(300), 0],
		['accepts a quick tap at another point', createTap(150, 524), 0],
	])('%s', async (_title, secondTap, expectedGroupCount) => {
		const { phone, app } = await createMemberScenario();
		await app.launchInGroup();
		await app.press('Group menu');

		fireEvent.press(screen.getByRole('button', { name: 'Leave group' }), createTap(0));
		fireEvent.press(screen.getByRole('button', { name: 'Leave' }), secondTap);
		await app.advanceTime(1_000);

		expect(phone.views.groups.size).toBe(expectedGroupCount);
	});

	it('accepts both taps on one control', async () => {
		const { app } = await createMemberScenario();
		await app.launch();
		await app.press('Create a group');

		fireEvent.press(screen.getByRole('switch'), createTap(0));
		fireEvent.press(screen.getByRole('switch'), createTap(150));

		expect(screen.getByRole('switch')).toBeChecked();
	});
});
