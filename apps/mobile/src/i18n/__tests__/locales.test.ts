import * as english from '../locales/en';
import * as spanish from '../locales/es';

/** Replaces each text with the sorted list of its placeholders and tags. */
function describeStructure(translation) {
	if (typeof translation === 'string') return (translation.match(/{{.*?}}|<.*?>/g) ?? []).sort();
	return Object.fromEntries(
		Object.entries(translation).map(([key, value]) => [key, describeStructure(value)]),
	);
}

describe('locales', () => {
	it('have the same keys, placeholders and tags in English and Spanish', () => {
		expect(describeStructure(spanish)).toEqual(describeStructure(english));
	});
});
