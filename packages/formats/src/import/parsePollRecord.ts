import { findPollContentErrors, normalizePollContent } from '@hallvote/protocol';
import { OPTION_SEPARATOR, type PollRecord } from './fields';
import { isDateText, parseFlag, parseMajorityRule, parseQuorum } from './fieldValues';
import type { ImportRow, ImportRowError } from './ImportResult';

export function parsePollRecord(record: PollRecord): ImportRow {
	const { title = '', options = '', writein = '', abstain = '' } = record.fields;
	const { majority = '', quorum: quorumText = '' } = record.fields;
	const allowWriteIn = parseFlag(writein, false);
	const allowAbstain = parseFlag(abstain, true);
	const majorityRule = parseMajorityRule(majority);
	const quorum = parseQuorum(quorumText);

	const content = normalizePollContent({
		title,
		optionLabels: record.optionLabels ?? options.split(OPTION_SEPARATOR),
		allowWriteIn: allowWriteIn ?? false,
		allowAbstain: allowAbstain ?? false,
		majorityRule: majorityRule ?? 'plurality',
		quorum: quorum ?? null,
	});

	const errors: ImportRowError[] = findPollContentErrors(content);
	if (allowWriteIn === undefined) errors.push({ code: 'writeInInvalid', value: writein });
	if (allowAbstain === undefined) errors.push({ code: 'abstainInvalid', value: abstain });
	if (majorityRule === undefined) {
		const code = isDateText(majority) ? 'majorityIsDate' : 'majorityInvalid';
		errors.push({ code, value: majority });
	}
	if (quorum === undefined) errors.push({ code: 'quorumInvalid' });

	// After a syntax error, the other errors are its symptoms.
	const { rowNumber, syntaxError } = record;
	return { rowNumber, content, errors: syntaxError ? [syntaxError] : errors };
}
