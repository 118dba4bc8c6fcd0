import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { borderRadius, qrCodeColors, sizes } from '../theme/theme';

// Scanners need a light margin of four modules.
const QUIET_ZONE_WIDTH_DP = 28;

export function QrCard({ value, label }: { value: string; label: string }): ReactElement {
	const [cardWidth, setCardWidth] = useState(Infinity);
	const size = Math.min(sizes.qrCodeSize, cardWidth - 2 * QUIET_ZONE_WIDTH_DP);

	return (
		<View
			accessible
			role="img"
			aria-label={label}
			onLayout={(event) => setCardWidth(event.nativeEvent.layout.width)}
			style={styles.card}
		>
			{size > 0 && (
				<QRCode
					value={value}
					size={size}
					ecl="M"
					color={qrCodeColors.foreground}
					backgroundColor={qrCodeColors.background}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	card: {
		alignItems: 'center',
		paddingVertical: QUIET_ZONE_WIDTH_DP,
		borderRadius: borderRadius.large,
		backgroundColor: qrCodeColors.background,
	},
});
