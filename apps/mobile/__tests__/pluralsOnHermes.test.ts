import { createI18n } from '../src/i18n/createI18n';

const PLURAL_FORMS = { item_zero: 'zero', item_one: 'one', item_other: 'other' };

function selectPluralForms(language: string, counts: number[]) {
	const i18n = createI18n([language]).addResources(language, 'common', PLURAL_FORMS);
	return counts.map((count) => i18n.t('item', { count }));
}

describe.each(['en', 'es'])('in %s without Intl.PluralRules', (language) => {
	const { PluralRules } = Intl;

	beforeEach(() => void Object.assign(Intl, { PluralRules: undefined }));
	afterEach(() => void Object.assign(Intl, { PluralRules }));

	it('selects the plural form of each count', () => {
		const forms = selectPluralForms(language, [0, 1, 2, 21]);

		expect(forms).toEqual(['zero', 'one', 'other', 'other']);
	});

	it('logs no error or warning', () => {
		const logSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

		selectPluralForms(language, [2]);

		expect(logSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
	});
});
