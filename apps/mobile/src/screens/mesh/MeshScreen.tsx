import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { NoPeersIllustration } from '../../components/illustrations/NoPeersIllustration';
import { layoutStyles } from '../../components/layoutStyles';
import type { HubTabScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectConnectivity } from '../../store/selectors';
import { ConnectionStatusCard } from './ConnectionStatusCard';
import { PeersCard } from './PeersCard';
import { StallHint } from './StallHint';

export function MeshScreen({ route }: HubTabScreenProps<'Mesh'>): ReactElement | null {
	const { t } = useTranslation('mesh');
	const connectivity = useAppSelector((state) => selectConnectivity(state, route.params.groupId));
	if (!connectivity) return null;

	return (
		<ScrollView contentContainerStyle={layoutStyles.tabContent}>
			{connectivity.isStalled && <StallHint />}
			{connectivity.peers.length > 0 ? (
				<PeersCard peers={connectivity.peers} />
			) : (
				<Card style={styles.emptyCard}>
					<EmptyState
						illustration={<NoPeersIllustration />}
						title={t('empty.title')}
						message={t('empty.message')}
						size={connectivity.isStalled ? 'small' : 'medium'}
					/>
				</Card>
			)}
			<ConnectionStatusCard connectivity={connectivity} />
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	emptyCard: { flexGrow: 1, paddingVertical: 0 },
});
