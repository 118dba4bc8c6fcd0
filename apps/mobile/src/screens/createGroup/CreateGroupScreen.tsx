import { countCodePoints, MAX_GROUP_NAME_LENGTH, sanitizeText } from '@hallvote/protocol';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { createHubResetAction } from '../../navigation/createHubResetAction';
import type { RootScreenProps } from '../../navigation/routes';
import { useEngine } from '../../providers/EngineProvider';
import { spacing } from '../../theme/theme';
import { IconPickerCard } from './IconPickerCard';
import { RelayCard } from './RelayCard';

export function CreateGroupScreen({ navigation }: RootScreenProps<'CreateGroup'>): ReactElement {
	const { t } = useTranslation(['groups', 'common']);
	const engine = useEngine();
	const nameInputRef = useRef<TextInput>(null);
	const [nameText, setNameText] = useState('');
	const [isRelayEnabled, setIsRelayEnabled] = useState(true);
	const [pickedIcon, setPickedIcon] = useState<Uint8Array>();
	const [hasSubmitted, setHasSubmitted] = useState(false);
	const name = sanitizeText(nameText);
	const icon = isRelayEnabled ? pickedIcon : undefined;
	const allowRemoval = useDiscardConfirmation(name !== '' || icon !== undefined);
	const isNameTooLong = countCodePoints(name) > MAX_GROUP_NAME_LENGTH;

	function getNameError(): string | undefined {
		if (isNameTooLong) return t('common:textTooLong', { limit: MAX_GROUP_NAME_LENGTH });
		return hasSubmitted && name === '' ? t('create.nameEmpty') : undefined;
	}

	async function createGroup(): Promise<void> {
		setHasSubmitted(true);
		if (name === '' || isNameTooLong) {
			nameInputRef.current?.focus();
			return;
		}
		const groupId = await engine.createGroup({ name, isRelayEnabled, icon });
		allowRemoval();
		navigation.dispatch(createHubResetAction(groupId, 'Invite'));
	}

	return (
		<Screen
			title={t('create.title')}
			navigationIcon="close"
			footer={<Button label={t('create.submit')} onPress={createGroup} />}
		>
			<TextField
				ref={nameInputRef}
				label={t('create.nameLabel')}
				placeholder={t('create.namePlaceholder')}
				value={nameText}
				onChangeText={setNameText}
				characterLimit={MAX_GROUP_NAME_LENGTH}
				error={getNameError()}
				autoCapitalize="words"
				returnKeyType="done"
				containerStyle={styles.nameField}
			/>
			<RelayCard isEnabled={isRelayEnabled} onChange={setIsRelayEnabled} />
			<IconPickerCard icon={icon} isDisabled={!isRelayEnabled} onChange={setPickedIcon} />
		</Screen>
	);
}

const styles = StyleSheet.create({
	nameField: { marginBottom: spacing.small },
});
