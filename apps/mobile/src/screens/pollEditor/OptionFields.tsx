import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '@hallvote/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldLabel } from '../../components/FieldLabel';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { spacing } from '../../theme/theme';
import { appendEmptyOption } from './formValues';
import type { PollForm } from './usePollForm';

export function OptionFields({ form }: { form: PollForm }): ReactElement {
	const { t } = useTranslation('pollEditor');
	const { options } = form.values;
	// `autoFocus` acts on mounting, so from the first addition it focuses each new field only.
	const [hasAddedOption, setHasAddedOption] = useState(false);

	function addOption(): void {
		setHasAddedOption(true);
		form.updateValues({ options: appendEmptyOption(options) });
	}

	function renameOption(key: number, label: string): void {
		form.updateValues({
			options: options.map((option) => (option.key === key ? { key, label } : option)),
		});
	}

	function removeOption(key: number): void {
		form.updateValues({ options: options.filter((option) => option.key !== key) });
	}

	return (
		<View style={styles.fields}>
			<FieldLabel
				label={t('options')}
				detail={t('optionUsage', { optionCount: options.length, limit: MAX_OPTION_COUNT })}
			/>
			{options.map(({ key, label }, index) => {
				const isLast = index === options.length - 1;
				return (
					<TextField
						key={key}
						{...form.getFieldProps(`option-${index}`)}
						label={t('option', { number: index + 1 })}
						placeholder={t('option', { number: index + 1 })}
						isLabelHidden
						value={label}
						onChangeText={(text) => renameOption(key, text)}
						multiline
						autoFocus={hasAddedOption}
						returnKeyType={isLast ? 'done' : 'next'}
						submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
						onSubmitEditing={() => form.focusField(`option-${index + 1}`)}
						trailing={
							options.length > MIN_OPTION_COUNT && (
								<IconButton
									icon="close"
									color="onSurfaceVariant"
									label={t('removeOption', { number: index + 1 })}
									onPress={() => removeOption(key)}
								/>
							)
						}
					/>
				);
			})}
			{options.length < MAX_OPTION_COUNT && (
				<Button
					variant="text"
					isCompact
					icon="plus"
					label={t('addOption')}
					onPress={addOption}
					style={styles.addButton}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	fields: { gap: spacing.small },
	addButton: {
		alignSelf: 'flex-start',
		marginTop: -spacing.small,
		marginBottom: -spacing.medium,
		marginLeft: spacing.small,
	},
});
