import type { PollView } from '@hallvote/engine';
import { getOptionIndex } from '@hallvote/protocol';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { layoutStyles } from '../../components/layoutStyles';
import { OptionCard } from '../../components/OptionCard';
import { RadioIndicator } from '../../components/RadioIndicator';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/theme';
import { getChoiceLabel } from './getChoiceLabel';

/** The ballot as plain text: this phone's choice, if any, and then the other options. */
export function ChoiceSummary({ poll }: { poll: PollView }): ReactElement {
	const { t } = useTranslation('ballot');
	const choice = poll.ownVote?.choice;
	const chosenIndex = choice?.kind === 'option' ? getOptionIndex(choice.value) : undefined;
	const otherLabels = poll.optionLabels.filter((_label, index) => index !== chosenIndex);
	if (poll.allowWriteIn && choice?.kind !== 'writein') otherLabels.push(t('writeIn.option'));
	if (poll.allowAbstain && choice?.kind !== 'abstain') otherLabels.push(t('abstain'));

	return (
		<View style={styles.summary}>
			{choice && (
				<OptionCard isSelected>
					<View accessible style={[layoutStyles.row, styles.choice]}>
						<View style={styles.choiceText}>
							<Text variant="labelMedium" color="primary">
								{t(choice.kind === 'writein' ? 'ownWriteIn' : 'ownVote')}
							</Text>
							<Text variant="titleMedium" color="onPrimaryContainer">
								{getChoiceLabel(t, poll, choice)}
							</Text>
						</View>
						<RadioIndicator isSelected />
					</View>
				</OptionCard>
			)}
			<Card style={styles.otherOptions}>
				{otherLabels.map((label, index) => (
					<Fragment key={index}>
						{index > 0 && <Divider />}
						<Text variant="bodyLarge" color="onSurfaceVariant" style={styles.otherOption}>
							{label}
						</Text>
					</Fragment>
				))}
			</Card>
		</View>
	);
}

const styles = StyleSheet.create({
	summary: { gap: spacing.small },
	choice: { padding: 14 },
	choiceText: { flex: 1, gap: 2 },
	otherOptions: { paddingVertical: 0 },
	otherOption: { paddingVertical: 14 },
});
