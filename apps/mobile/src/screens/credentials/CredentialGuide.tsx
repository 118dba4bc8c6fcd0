import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { NumberedStep } from '../../components/NumberedStep';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/theme';

const STEPS = ['print', 'distribute', 'scan', 'void'] as const;

export function CredentialGuide(): ReactElement {
	const { t } = useTranslation('credentials');

	return (
		<>
			<Text role="heading" variant="titleMedium" style={styles.heading}>
				{t('steps.heading')}
			</Text>
			<Card style={styles.steps}>
				{STEPS.map((step, index) => (
					<NumberedStep key={step} number={index + 1}>
						{t(`steps.${step}`)}
					</NumberedStep>
				))}
			</Card>
		</>
	);
}

const styles = StyleSheet.create({
	heading: { marginTop: spacing.small },
	steps: { gap: spacing.large },
});
