import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { FieldLabel } from '../../components/FieldLabel';
import { ListRow } from '../../components/ListRow';
import { RadioOption } from '../../components/RadioOption';
import { LANGUAGES } from '../../i18n/createI18n';
import { useChangeLanguage } from '../../providers/LanguageProvider';
import { spacing } from '../../theme/theme';

interface AppMenuProps {
	isVisible: boolean;
	onDismiss(): void;
}

export function AppMenu({ isVisible, onDismiss }: AppMenuProps): ReactElement {
	const { t, i18n } = useTranslation(['groups', 'about', 'common']);
	const navigation = useNavigation();
	const changeLanguage = useChangeLanguage();

	function openAbout(): void {
		onDismiss();
		navigation.navigate('About');
	}

	return (
		<BottomSheet isVisible={isVisible} title={t('common:appName')} onDismiss={onDismiss}>
			<FieldLabel label={t('menu.language')} />
			<View role="radiogroup" aria-label={t('menu.language')} style={styles.languages}>
				{LANGUAGES.map(({ code, name }) => (
					<RadioOption
						key={code}
						label={name}
						isSelected={i18n.language === code}
						onPress={() => changeLanguage(code)}
					/>
				))}
			</View>
			<ListRow
				icon="shield-check-outline"
				label={t('about:title')}
				description={t('about:summary')}
				onPress={openAbout}
			/>
		</BottomSheet>
	);
}

const styles = StyleSheet.create({
	languages: { gap: spacing.small, marginBottom: spacing.extraSmall },
});
