import type { DraftContent } from '@hallvote/engine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import type { RootStackParamList } from '../../navigation/routes';
import type { RootState } from '../../store/createStore';
import { selectDraft, selectPoll, selectTally } from '../../store/selectors';
import { DEFAULT_DRAFT } from './draftDefaults';
import { createRunoffDraft } from './runoffDraft';

/** Reads the store once, so that a vote that arrives later cannot change the form. */
export function useInitialDraft({
	groupId,
	draftId,
	runoffOfPollId,
}: RootStackParamList['PollEditor']): DraftContent {
	const { t } = useTranslation('pollEditor');
	const store = useStore<RootState>();

	function findDraft(state: RootState): DraftContent | undefined {
		if (draftId) return selectDraft(state, groupId, draftId);
		if (!runoffOfPollId) return undefined;
		const poll = selectPoll(state, runoffOfPollId);
		const tally = selectTally(state, runoffOfPollId)?.tally;
		return poll && tally && createRunoffDraft(poll, tally, t('runoffTitle', { title: poll.title }));
	}

	const [initialDraft] = useState(() => findDraft(store.getState()) ?? DEFAULT_DRAFT);
	return initialDraft;
}
