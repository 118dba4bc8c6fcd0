import type { GroupView } from '@hallvote/engine';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandCard } from '../../components/BrandCard';
import { GroupIcon } from '../../components/GroupIcon';
import { layoutStyles } from '../../components/layoutStyles';
import { QrCard } from '../../components/QrCard';
import { Text } from '../../components/Text';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme/theme';

interface GroupCodeCardProps {
	group: GroupView;
	subtitle: string;
	code: string;
	codeLabel: string;
	caption: ReactNode;
}

export function GroupCodeCard({
	group,
	subtitle,
	code,
	codeLabel,
	caption,
}: GroupCodeCardProps): ReactElement {
	return (
		<BrandCard style={styles.card}>
			<View style={layoutStyles.row}>
				<GroupIcon group={group} size={48} />
				<View style={styles.heading}>
					<Text
						variant="titleLarge"
						color="onHeader"
						numberOfLines={2}
						maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
					>
						{group.name}
					</Text>
					<Text color="onHeaderVariant" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
						{subtitle}
					</Text>
				</View>
			</View>
			<QrCard value={code} label={codeLabel} />
			<Text color="onHeader" align="center">
				{caption}
			</Text>
		</BrandCard>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.large, padding: spacing.large },
	heading: { flex: 1, marginEnd: spacing.extraLarge },
});
