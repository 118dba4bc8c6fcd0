import type { GroupView } from '@hallvote/engine';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandHeader } from '../../components/BrandHeader';
import { Dot } from '../../components/Dot';
import { IconButton } from '../../components/IconButton';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectPeerCount } from '../../store/selectors';
import { borderRadius, MAX_BAR_FONT_SCALE, sizes, spacing, useAppTheme } from '../../theme/theme';

interface HubHeaderProps {
	group: GroupView;
	onMenuPress(): void;
}

export function HubHeader({ group, onMenuPress }: HubHeaderProps): ReactElement {
	const { t } = useTranslation(['hub', 'common']);
	const { colors } = useAppTheme();
	const navigation = useNavigation();
	const peerCount = useAppSelector((state) => selectPeerCount(state, group.id));

	const titleRow = (
		<>
			<IconButton
				icon="arrow-left"
				label={t('common:back')}
				color="onHeader"
				onPress={() => navigation.goBack()}
			/>
			<Text
				role="heading"
				variant="headlineSmall"
				color="onHeader"
				numberOfLines={1}
				maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
				style={layoutStyles.fill}
			>
				{group.name}
			</Text>
		</>
	);

	return (
		<BrandHeader titleRow={titleRow} menuLabel={t('menu.label')} onMenuPress={onMenuPress}>
			<View style={[styles.peerCount, { backgroundColor: colors.headerContainer }]}>
				<Dot color={peerCount > 0 ? 'accent' : 'warningAccent'} />
				<Text
					variant="titleSmall"
					color="onHeader"
					maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
					isTabular
				>
					{t('peerCount', { peerCount })}
				</Text>
			</View>
		</BrandHeader>
	);
}

const styles = StyleSheet.create({
	peerCount: {
		flexDirection: 'row',
		alignItems: 'center',
		alignSelf: 'flex-start',
		gap: spacing.small,
		marginStart: spacing.extraSmall + sizes.touchTarget,
		paddingHorizontal: spacing.medium,
		paddingVertical: 5,
		borderRadius: borderRadius.full,
	},
});
