import { countCodePoints, MAX_CHAT_TEXT_LENGTH, sanitizeText } from '@hallvote/protocol';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useEngine } from '../../providers/EngineProvider';
import { unsentTextChanged } from '../../store/chatSlice';
import { useAppSelector } from '../../store/hooks';
import { selectPeerCount, selectUnsentText } from '../../store/selectors';

const DELAY_REFRESH_INTERVAL_MS = 250;

type SendBlocker = 'tooLong' | 'noPeers' | 'rateLimited';

interface ChatComposerState {
	text: string;
	/** Why a message cannot be sent now, if it cannot. */
	blocker: SendBlocker | undefined;
	delaySeconds: number;
	canSend: boolean;
	setText(text: string): void;
	sendMessage(): void;
}

export function useChatComposer(groupId: string): ChatComposerState {
	const engine = useEngine();
	const dispatch = useDispatch();
	const text = useAppSelector((state) => selectUnsentText(state, groupId));
	const hasPeers = useAppSelector((state) => selectPeerCount(state, groupId) > 0);
	const getDelaySeconds = useCallback(
		() => Math.ceil(engine.getChatDelayMs(groupId) / 1_000),
		[engine, groupId],
	);
	const [delaySeconds, setDelaySeconds] = useState(getDelaySeconds);
	const isRateLimited = delaySeconds > 0;
	const messageLength = countCodePoints(sanitizeText(text));

	useEffect(() => {
		if (!isRateLimited) return undefined;
		const interval = setInterval(
			() => setDelaySeconds(getDelaySeconds()),
			DELAY_REFRESH_INTERVAL_MS,
		);
		return () => clearInterval(interval);
	}, [getDelaySeconds, isRateLimited]);

	function findBlocker(): SendBlocker | undefined {
		if (messageLength > MAX_CHAT_TEXT_LENGTH) return 'tooLong';
		if (!hasPeers) return 'noPeers';
		return isRateLimited && messageLength > 0 ? 'rateLimited' : undefined;
	}

	function setText(nextText: string): void {
		dispatch(unsentTextChanged({ groupId, text: nextText }));
		setDelaySeconds(getDelaySeconds());
	}

	function sendMessage(): void {
		engine.sendChatMessage(groupId, text);
		setText('');
	}

	const blocker = findBlocker();
	return {
		text,
		blocker,
		delaySeconds,
		canSend: messageLength > 0 && !blocker,
		setText,
		sendMessage,
	};
}
