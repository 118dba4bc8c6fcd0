import { getMajorityBase, type Tally } from '@hallvote/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Footnote } from '../Footnote';

interface TallyFootnoteProps {
	tally: Tally;
	publishedAt: number | undefined;
}

/** Names the source of the counts and the base of the percentages. */
export function TallyFootnote({ tally, publishedAt }: TallyFootnoteProps): ReactElement {
	const { t } = useTranslation('results');
	const { formatDate, formatTime } = useFormatters();
	const source =
		publishedAt === undefined
			? t('localCount')
			: t('publishedAt', { date: formatDate(publishedAt), time: formatTime(publishedAt) });

	return (
		<Footnote>{`${source}\n${t('majorityBase', { count: getMajorityBase(tally) })}`}</Footnote>
	);
}
