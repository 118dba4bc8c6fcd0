import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { usePermission } from '../../hooks/usePermission';
import { BluetoothBanner } from './BluetoothBanner';
import { BluetoothRationaleSheet } from './BluetoothRationaleSheet';

/** Explains Bluetooth before the system asks for it, and shows a banner while it is unusable. */
export function BluetoothPrompts({ groupId }: { groupId: string }): ReactElement {
	const permission = usePermission('bluetooth');
	const isFocused = useIsFocused();
	const [hasAnswered, setHasAnswered] = useState(false);
	const needsRationale = permission.status === 'denied' && !hasAnswered;

	async function requestPermission(): Promise<void> {
		await permission.request();
		setHasAnswered(true);
	}

	return (
		<>
			{!needsRationale && <BluetoothBanner groupId={groupId} permission={permission} />}
			<BluetoothRationaleSheet
				isVisible={needsRationale && isFocused}
				onContinue={requestPermission}
				onDismiss={() => setHasAnswered(true)}
			/>
		</>
	);
}
