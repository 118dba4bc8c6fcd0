import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { RelayIllustration } from '../../components/illustrations/RelayIllustration';
import { layoutStyles } from '../../components/layoutStyles';
import { Notice } from '../../components/Notice';
import { NumberedStep } from '../../components/NumberedStep';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/theme';

const STEPS = ['open', 'sign', 'deliver', 'publish'] as const;
const LIMITS = ['secrecy', 'eligibility', 'geofence'] as const;
const OBSERVERS = [
	{ name: 'members', icon: 'account-multiple-outline' },
	{ name: 'admins', icon: 'shield-account-outline' },
	{ name: 'relay', icon: 'cloud-lock-outline' },
	{ name: 'outsiders', icon: 'access-point' },
] as const;

export function AboutScreen(): ReactElement {
	const { t } = useTranslation('about');

	return (
		<Screen title={t('title')}>
			<Card style={styles.card}>
				<RelayIllustration isEnabled />
				{STEPS.map((step, index) => (
					<NumberedStep key={step} number={index + 1}>
						{t(`steps.${step}`)}
					</NumberedStep>
				))}
			</Card>
			<Text role="heading" variant="titleMedium" style={styles.heading}>
				{t('observersHeading')}
			</Text>
			<Card style={styles.card}>
				{OBSERVERS.map(({ name, icon }, index) => (
					<Fragment key={name}>
						{index > 0 && <Divider />}
						<View accessible style={styles.observer}>
							<View style={layoutStyles.row}>
								<IconTile name={icon} />
								<Text variant="titleMedium" style={layoutStyles.fill}>
									{t(`observers.${name}.title`)}
								</Text>
							</View>
							<Text color="onSurfaceVariant">{t(`observers.${name}.message`)}</Text>
						</View>
					</Fragment>
				))}
			</Card>
			<Text role="heading" variant="titleMedium" style={styles.heading}>
				{t('limitsHeading')}
			</Text>
			{LIMITS.map((limit) => (
				<Notice
					key={limit}
					tone={limit === 'secrecy' ? 'warning' : 'info'}
					title={t(`limits.${limit}.title`)}
					message={t(`limits.${limit}.message`)}
				/>
			))}
		</Screen>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.large },
	heading: { marginTop: spacing.medium },
	observer: { gap: spacing.small },
});
