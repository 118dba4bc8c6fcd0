import type { MajorityRule } from '@hallvote/protocol';
import { KeywordMap } from './keywords';

// Each parser takes trimmed text, and returns undefined if it does not recognise it.

const FLAGS = new KeywordMap([
	[true, ['y', 'yes', 'true', '1', 'x', 's', 'sí', 'verdadero']],
	[false, ['n', 'no', 'false', '0', 'falso']],
]);

// "Absolute majority" and "mayoría absoluta" are absent on purpose: their base is usually all
// members, and every rule here is measured against the votes cast.
const MAJORITY_RULES = new KeywordMap<MajorityRule>([
	['plurality', ['', 'most votes', 'most', 'plurality', 'relative', 'relative majority']],
	['plurality', ['más votos', 'más votada', 'la más votada', 'relativa', 'mayoría relativa']],
	['simpleMajority', ['more than half', 'half', 'majority', 'simple', 'simple majority']],
	['simpleMajority', ['más de la mitad', 'mitad más uno', 'mayoría', 'mayoría simple']],
	['simpleMajority', ['1/2', '>1/2', '50%', '>50%', '50%+1', '50+1']],
	['twoThirds', ['two thirds', 'two-thirds majority', '2/3', '2/3 majority']],
	['twoThirds', ['dos tercios', 'mayoría de dos tercios', 'mayoría de 2/3']],
]);

/** 66%, 66.7%, 67%, 0.667 and the like. */
const TWO_THIRDS_AS_DECIMAL = /^(?:(?:66[.,]6*[67]|6[67])\s*%|0[.,]6+[67])$/;

/** A spreadsheet reads "2/3" as 3 February or 2 March, depending on its locale. */
const TWO_THIRDS_AS_DATE = [
	/^(?:0?2\W0?3|0?3\W0?2)\W(?:\d\d){1,2}$/,
	/^\d{4}\W(?:0?2\W0?3|0?3\W0?2)\b/,
	/^(?:0?3\W+feb|0?2\W+mar)/i,
	/^(?:feb[a-z]*\W+0?3|mar[a-z]*\W+0?2)\b/i,
	/^02\/03$/,
];

const DATE = /^(?:\d{1,4}[/.-]\d\d?[/.-]\d{1,4}|\d\d?-[a-z]{3}|[a-z]{3}-\d\d?)\b/i;

const NO_QUORUM = new KeywordMap([[true, ['', '0', 'n', 'no', 'none', 'n/a', 'ninguno']]]);

/** An integer with optional thousands separators, and up to two decimal zeros. */
const INTEGER = /^(\d+|[1-9]\d{0,2}(?:[\s.,'’]\d{3})+)(?:[.,]00?)?$/;

export function parseFlag(text: string, defaultValue: boolean): boolean | undefined {
	if (text === '') return defaultValue;
	// `KeywordMap` ignores hyphens, and would read -1 as 1.
	return text.startsWith('-') ? undefined : FLAGS.findValue(text);
}

export function parseMajorityRule(text: string): MajorityRule | undefined {
	const isTwoThirds = [TWO_THIRDS_AS_DECIMAL, ...TWO_THIRDS_AS_DATE].some((pattern) =>
		pattern.test(text),
	);
	return isTwoThirds ? 'twoThirds' : MAJORITY_RULES.findValue(text);
}

export function isDateText(text: string): boolean {
	return DATE.test(text);
}

export function parseQuorum(text: string): number | null | undefined {
	if (NO_QUORUM.findValue(text)) return null;
	const integerText = INTEGER.exec(text.normalize('NFKC'))?.[1];
	return integerText === undefined ? undefined : Number(integerText.replace(/\D/g, ''));
}
