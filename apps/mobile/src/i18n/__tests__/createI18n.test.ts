import { createI18n } from '../createI18n';

describe('createI18n', () => {
	afterEach(() => jest.restoreAllMocks());

	it.each([
		['en', '12,345.5'],
		['es', '12.345,5'],
	])('formats a number in %s', (language, expectedText) => {
		const { t } = createI18n([language]);

		expect(t('results:number', { value: 12_345.5 })).toBe(expectedText);
	});

	it('creates one number format however many counts it formats', () => {
		const { NumberFormat } = Intl;
		const createFormat = jest
			.spyOn(Intl, 'NumberFormat')
			.mockImplementation((locale) => new NumberFormat(locale));
		const { t } = createI18n(['en']);

		for (const count of [1, 2, 3]) t('results:voterCount', { count });

		expect(createFormat).toHaveBeenCalledTimes(1);
	});

	it.each(['<b>Q&A</b>', '$t(common:cancel)', '{{choice}}', '$& and $1'])(
		'leaves the user’s text %s unchanged',
		(choice) => {
			const { t } = createI18n(['en']);

			expect(t('ballot:outcome.chose', { choice })).toBe(`You chose “${choice}”.`);
		},
	);
});
