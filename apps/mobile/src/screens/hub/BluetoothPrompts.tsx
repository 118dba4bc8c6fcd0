import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { usePermission } from '../../hooks/usePermission';
import { useAppSelector } from '../../store/hooks';
import { bluetoothRationaleAnswered } from '../../store/promptsSlice';
import { spacing } from '../../theme/theme';
import { BluetoothBanner } from './BluetoothBanner';
import { BluetoothRationaleSheet } from './BluetoothRationaleSheet';

/** Explains Bluetooth before the system asks for it, and shows a banner while it is unusable. */
export function BluetoothPrompts({ groupId }: { groupId: string }): ReactElement {
	const dispatch = useDispatch();
	const permission = usePermission('bluetooth');
	const isFocused = useIsFocused();
	// On a small phone, the banner and the keyboard together would cover the chat field.
	const isKeyboardVisible = useKeyboardHeight() > 0;
	const hasAnswered = useAppSelector((state) => state.prompts.hasAnsweredBluetoothRationale);
	const needsRationale = permission.status === 'denied' && !hasAnswered;

	function closeRationale(): void {
		dispatch(bluetoothRationaleAnswered());
	}

	async function requestPermission(): Promise<void> {
		await permission.request();
		closeRationale();
	}

	return (
		<>
			{!needsRationale && !isKeyboardVisible && (
				<BluetoothBanner groupId={groupId} permission={permission} style={styles.banner} />
			)}
			<BluetoothRationaleSheet
				isVisible={needsRationale && isFocused}
				onContinue={requestPermission}
				onDismiss={closeRationale}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	banner: { paddingHorizontal: spacing.large, paddingTop: spacing.large },
});
