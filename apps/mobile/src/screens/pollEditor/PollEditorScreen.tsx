import { MAJORITY_RULES, MAX_POLL_TITLE_LENGTH } from '@hallvote/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldLabel } from '../../components/FieldLabel';
import { Footnote } from '../../components/Footnote';
import { PollStatusChip } from '../../components/PollStatusChip';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { RootScreenProps } from '../../navigation/routes';
import { useConfirmation } from '../../providers/ConfirmationProvider';
import { useEngine } from '../../providers/EngineProvider';
import { useSnackbar } from '../../providers/SnackbarProvider';
import { OptionFields } from './OptionFields';
import { PollSwitches } from './PollSwitches';
import { QuorumField } from './QuorumField';
import { useInitialDraft } from './useInitialDraft';
import { usePollForm } from './usePollForm';

export function PollEditorScreen({ route }: RootScreenProps<'PollEditor'>): ReactElement {
	const { groupId, draftId, runoffOfPollId } = route.params;
	const { t } = useTranslation(['pollEditor', 'results']);
	const closeScreen = useCloseScreen();
	const engine = useEngine();
	const confirm = useConfirmation();
	const { showMessage } = useSnackbar();
	const form = usePollForm(useInitialDraft(route.params));
	const allowRemoval = useDiscardConfirmation(form.isDirty);

	function closeEditor(): void {
		allowRemoval();
		closeScreen();
	}

	async function saveDraft(): Promise<void> {
		const content = form.validateContent();
		if (!content) return;
		if (draftId) await engine.updateDraft(groupId, draftId, content);
		else await engine.createDrafts(groupId, [content]);
		// A runoff returns to the tally, where the new draft is not in view.
		if (runoffOfPollId) showMessage(t('runoffSaved'));
		closeEditor();
	}

	async function deleteDraft(id: string): Promise<void> {
		const isConfirmed = await confirm({
			title: t('delete.question'),
			message: t('delete.message'),
			confirmLabel: t('delete.confirm'),
			isDestructive: true,
		});
		if (!isConfirmed) return;
		await engine.deleteDraft(groupId, id);
		closeEditor();
	}

	return (
		<Screen
			title={t(draftId ? 'editTitle' : 'newTitle')}
			navigationIcon="close"
			headerAccessory={<PollStatusChip status="draft" />}
			footer={<Button label={t('save')} onPress={saveDraft} />}
		>
			<TextField
				{...form.getFieldProps('title')}
				label={t('question')}
				placeholder={t('questionPlaceholder')}
				value={form.values.title}
				onChangeText={(title) => form.updateValues({ title })}
				characterLimit={MAX_POLL_TITLE_LENGTH}
				multiline
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.focusField('option-0')}
			/>
			<OptionFields form={form} />
			<PollSwitches groupId={groupId} form={form} />
			<FieldLabel label={t('majorityRule')} />
			<SegmentedControl
				label={t('majorityRule')}
				value={form.values.majorityRule}
				onValueChange={(majorityRule) => form.updateValues({ majorityRule })}
				segments={MAJORITY_RULES.map((value) => ({ value, label: t(`results:rules.${value}`) }))}
			/>
			<QuorumField form={form} />
			<Footnote>{t('abstentionRule')}</Footnote>
			{draftId && (
				<Button
					variant="outlined"
					icon="trash-can-outline"
					label={t('delete.label')}
					onPress={() => deleteDraft(draftId)}
				/>
			)}
		</Screen>
	);
}
