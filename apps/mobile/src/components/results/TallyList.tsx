import type { PollContent, Tally, WriteInCount } from '@hallvote/protocol';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { Button } from '../Button';
import { CardSegment } from '../CardSegment';
import { layoutStyles } from '../layoutStyles';
import { TallyBarRow } from './TallyBarRow';
import { listTallyBars } from './tallyBars';
import { WriteInRow } from './WriteInRow';

const COLLAPSED_WRITE_IN_COUNT = 5;

interface TallyListProps {
	poll: PollContent;
	tally: Tally;
	header: ReactNode;
	footer: ReactNode;
}

function renderWriteIn({ item }: ListRenderItemInfo<WriteInCount>): ReactElement {
	return <WriteInRow text={item.text} count={item.count} />;
}

/** A scrolling screen body: `header`, the card of bars and write-ins, and `footer`. */
export function TallyList({ poll, tally, header, footer }: TallyListProps): ReactElement {
	const { t } = useTranslation('results');
	const [isExpanded, setIsExpanded] = useState(false);
	const { writeIns } = tally;
	const isCollapsed = !isExpanded && writeIns.length > COLLAPSED_WRITE_IN_COUNT;
	const unlistedVoteCount = writeIns.reduce((rest, { count }) => rest - count, tally.writeInCount);

	return (
		<FlatList
			data={isCollapsed ? writeIns.slice(0, COLLAPSED_WRITE_IN_COUNT) : writeIns}
			keyExtractor={({ text }) => text}
			renderItem={renderWriteIn}
			contentContainerStyle={[layoutStyles.screenContent, styles.content]}
			ListHeaderComponent={
				<View style={styles.section}>
					{header}
					<CardSegment
						position="top"
						style={[styles.bars, writeIns.length > 0 && styles.barsAboveWriteIns]}
					>
						{listTallyBars(poll, tally, t('writeIns')).map((bar, index) => (
							<TallyBarRow key={index} {...bar} />
						))}
					</CardSegment>
				</View>
			}
			ListFooterComponent={
				<>
					{!isCollapsed && unlistedVoteCount > 0 && (
						<WriteInRow text={t('otherWriteIns')} count={unlistedVoteCount} />
					)}
					<View style={styles.section}>
						<CardSegment position="bottom">
							{isCollapsed && (
								<Button
									variant="text"
									isCompact
									label={t('showMore', { count: writeIns.length - COLLAPSED_WRITE_IN_COUNT })}
									onPress={() => setIsExpanded(true)}
								/>
							)}
						</CardSegment>
						{footer}
					</View>
				</>
			}
		/>
	);
}

const styles = StyleSheet.create({
	content: { gap: 0 },
	section: { gap: spacing.medium },
	bars: { gap: 14, padding: spacing.large, paddingBottom: spacing.extraSmall },
	barsAboveWriteIns: { paddingBottom: spacing.medium },
});
