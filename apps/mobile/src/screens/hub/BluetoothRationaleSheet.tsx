import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { EmptyGroupsIllustration } from '../../components/illustrations/EmptyGroupsIllustration';
import { ListRow } from '../../components/ListRow';

const REASONS = [
	{ name: 'offline', icon: 'bluetooth' },
	{ name: 'privacy', icon: 'lock-outline' },
	{ name: 'battery', icon: 'battery-heart-variant' },
] as const;

interface BluetoothRationaleSheetProps {
	isVisible: boolean;
	onContinue(): Promise<void>;
	onDismiss(): void;
}

export function BluetoothRationaleSheet({
	isVisible,
	onContinue,
	onDismiss,
}: BluetoothRationaleSheetProps): ReactElement {
	const { t } = useTranslation('hub', { keyPrefix: 'rationale' });

	return (
		<BottomSheet
			isVisible={isVisible}
			title={t('title')}
			subtitle={t('subtitle')}
			onDismiss={onDismiss}
			footer={
				<>
					<Button label={t('continue')} onPress={onContinue} />
					<Button label={t('notNow')} variant="tonal" onPress={onDismiss} />
				</>
			}
		>
			<EmptyGroupsIllustration />
			<View>
				{REASONS.map(({ name, icon }) => (
					<ListRow
						key={name}
						icon={icon}
						label={t(`${name}.title`)}
						description={t(`${name}.message`)}
					/>
				))}
			</View>
		</BottomSheet>
	);
}
