import { TEST_DRAFT, YES } from '@hallvote/engine/test/TestRoom';
import { renderAsync, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../../i18n/createI18n';
import { ThemeProvider } from '../../../providers/ThemeProvider';
import { DeliveryBanner } from '../DeliveryBanner';

describe('DeliveryBanner', () => {
	it.each([
		['queued', 'It goes out as soon as it can.'],
		['relayed', 'It has left this phone.'],
		['seen', 'Seen by 5 peers'],
		['counted', 'It has reached an admin.'],
		['notCounted', 'Your vote was not counted'],
		['superseded', 'A later vote replaced this one'],
		['unconfirmed', 'Your vote is not confirmed'],
	])('describes the state %s', async (delivery, expectedText) => {
		const ownVote = { choice: YES, delivery, peerCount: 5, countedEarlierChoice: null };

		await renderAsync(
			<I18nextProvider i18n={createI18n(['en'])}>
				<DeliveryBanner poll={{ ...TEST_DRAFT, ownVote }} ownVote={ownVote} />
			</I18nextProvider>,
			{ wrapper: ThemeProvider },
		);

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});
});
