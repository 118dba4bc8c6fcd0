import type { PollView } from '@hallvote/engine';
import { getOptionId, MAX_WRITE_IN_LENGTH } from '@hallvote/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RadioOption } from '../../components/RadioOption';
import { TextField } from '../../components/TextField';
import { spacing } from '../../theme/theme';
import type { BallotForm } from './useBallotForm';

export function BallotOptions({ poll, form }: { poll: PollView; form: BallotForm }): ReactElement {
	const { t } = useTranslation('ballot');
	const { choice, writeInText, writeInError, writeInInputRef, selectChoice } = form;

	function selectWriteIn(): void {
		selectChoice({ kind: 'writein', value: writeInText });
		writeInInputRef.current?.focus();
	}

	return (
		<View role="radiogroup" aria-label={t('options')} style={styles.options}>
			{poll.optionLabels.map((label, index) => {
				const optionId = getOptionId(index);
				return (
					<RadioOption
						key={optionId}
						label={label}
						isSelected={choice?.kind === 'option' && choice.value === optionId}
						onPress={() => selectChoice({ kind: 'option', value: optionId })}
					/>
				);
			})}
			{poll.allowWriteIn && (
				<RadioOption
					label={t('writeIn.option')}
					isSelected={choice?.kind === 'writein'}
					onPress={selectWriteIn}
				>
					<TextField
						ref={writeInInputRef}
						label={t('writeIn.label')}
						isLabelHidden
						placeholder={t('writeIn.label')}
						value={writeInText}
						onChangeText={(value) => selectChoice({ kind: 'writein', value })}
						characterLimit={MAX_WRITE_IN_LENGTH}
						error={writeInError}
						multiline
						submitBehavior="blurAndSubmit"
						returnKeyType="done"
					/>
				</RadioOption>
			)}
			{poll.allowAbstain && (
				<RadioOption
					label={t('abstain')}
					isSelected={choice?.kind === 'abstain'}
					onPress={() => selectChoice({ kind: 'abstain', value: '' })}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	options: { gap: spacing.small, marginBottom: spacing.small },
});
