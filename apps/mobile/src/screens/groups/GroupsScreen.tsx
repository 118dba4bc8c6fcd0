import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { BrandHeader } from '../../components/BrandHeader';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { EmptyGroupsIllustration } from '../../components/illustrations/EmptyGroupsIllustration';
import { LogoMark } from '../../components/illustrations/LogoMark';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectGroups } from '../../store/selectors';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme/theme';
import { AppMenu } from './AppMenu';
import { GroupCard } from './GroupCard';

export function GroupsScreen({ navigation }: RootScreenProps<'Groups'>): ReactElement {
	const { t } = useTranslation(['groups', 'common']);
	const groups = useAppSelector(selectGroups);
	const [isMenuVisible, setIsMenuVisible] = useState(false);

	const logo = (
		<View style={styles.logo}>
			<LogoMark size={34} />
			<Text
				role="heading"
				variant="headlineMedium"
				color="onHeader"
				allowFontScaling={false}
				style={styles.wordmark}
			>
				{t('common:appName')}
			</Text>
		</View>
	);
	const listHeading = (
		<Text role="heading" variant="titleMedium" style={styles.listHeading}>
			{t('heading')}
		</Text>
	);

	return (
		<View style={layoutStyles.fill}>
			<BrandHeader
				titleRow={logo}
				menuLabel={t('menu.label')}
				onMenuPress={() => setIsMenuVisible(true)}
			>
				<Text
					variant="bodyLarge"
					color="onHeaderVariant"
					maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
					style={styles.tagline}
				>
					{t('tagline')}
				</Text>
			</BrandHeader>
			<FlatList
				data={groups}
				renderItem={({ item }) => <GroupCard group={item} />}
				contentContainerStyle={layoutStyles.tabContent}
				ListHeaderComponent={groups.length > 0 ? listHeading : null}
				ListEmptyComponent={
					<EmptyState
						illustration={<EmptyGroupsIllustration />}
						title={t('empty.title')}
						size="large"
						message={t('empty.message')}
					/>
				}
			/>
			<Footer isTransparent>
				<Button
					label={t('scan')}
					icon="qrcode-scan"
					onPress={() => navigation.navigate('ScanInvite')}
				/>
				<Button
					label={t('create.title')}
					icon="plus"
					variant="tonal"
					onPress={() => navigation.navigate('CreateGroup')}
				/>
			</Footer>
			<AppMenu isVisible={isMenuVisible} onDismiss={() => setIsMenuVisible(false)} />
		</View>
	);
}

const styles = StyleSheet.create({
	logo: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.small,
		paddingStart: spacing.medium,
	},
	wordmark: { fontWeight: '700', letterSpacing: -0.6 },
	tagline: { paddingHorizontal: spacing.large },
	listHeading: { marginTop: spacing.extraSmall },
});
