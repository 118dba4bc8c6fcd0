import type { ConnectivityView } from '@hallvote/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { getCircleStyle } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { spacing, useAppTheme } from '../../theme/theme';
import { PeerDiagram } from './PeerDiagram';
import { getSignalStrength, SIGNAL_APPEARANCES, SIGNAL_STRENGTHS } from './signalStrength';

export function PeersCard({ peers }: Pick<ConnectivityView, 'peers'>): ReactElement {
	const { t } = useTranslation('mesh');
	const { colors } = useAppTheme();
	const peerStrengths = peers.map(({ rssi }) => getSignalStrength(rssi));

	return (
		<Card>
			<Text role="heading" variant="titleLarge">
				{t('peers.title', { count: peers.length })}
			</Text>
			<Text color="onSurfaceVariant">{t('peers.message', { count: peers.length })}</Text>
			<PeerDiagram peerStrengths={peerStrengths} />
			<View accessible style={styles.legend}>
				{SIGNAL_STRENGTHS.map((strength) => {
					const { fill, stroke } = SIGNAL_APPEARANCES[strength];
					const count = peerStrengths.filter((peerStrength) => peerStrength === strength).length;
					return (
						<View key={strength} style={styles.legendItem}>
							<View
								style={[
									styles.swatch,
									{ backgroundColor: colors[fill], borderColor: colors[stroke] },
								]}
							/>
							<Text variant="labelSmall" color="onSurfaceVariant">
								{t(`signal.${strength}`, { count })}
							</Text>
						</View>
					);
				})}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	legend: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'center',
		columnGap: 20,
		marginTop: spacing.extraSmall,
	},
	legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
	swatch: { ...getCircleStyle(12), borderWidth: 1.5 },
});
