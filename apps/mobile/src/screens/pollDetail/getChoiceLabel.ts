import { type Choice, getOptionIndex, type PollContent } from '@hallvote/protocol';
import type { TFunction } from 'i18next';

export function getChoiceLabel(
	t: TFunction<'ballot'>,
	poll: PollContent,
	{ kind, value }: Choice,
): string {
	if (kind === 'abstain') return t('abstain');
	return kind === 'option' ? (poll.optionLabels[getOptionIndex(value)] ?? value) : value;
}
