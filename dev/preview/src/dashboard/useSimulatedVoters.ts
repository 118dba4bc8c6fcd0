import { parseInviteLink } from '@hallvote/protocol';
import { wrap } from 'comlink';
import { useRef, useState } from 'react';
import { decodeQrCode } from '../camera/decodeQrCode';
import { captureScreen } from '../camera/screenCapture';
import type { VoterWorker } from '../voters/worker';

const SAMPLE_VOTER_COUNT = 30;

const voterWorker = wrap<VoterWorker>(
	new Worker(new URL('../voters/worker.ts', import.meta.url), { type: 'module' }),
);

export interface SimulatedVoters {
	voterCount: number;
	/** While this is true the worker writes to the phones' storage, so their apps must not run. */
	isLoadingSample: boolean;
	errorMessage?: string;
	addVoters(addedCount: number): Promise<void>;
	loadSampleMeeting(): Promise<void>;
}

async function scanInviteLink(phoneIds: string[]): Promise<string | undefined> {
	for (const phoneId of phoneIds) {
		const imageUrl = await captureScreen(phoneId);
		const text = imageUrl && (await decodeQrCode(imageUrl));
		if (text && parseInviteLink(text)) return text;
	}
	return undefined;
}

export function useSimulatedVoters(phoneIds: string[]): SimulatedVoters {
	const [voterCount, setVoterCount] = useState(0);
	const [isLoadingSample, setIsLoadingSample] = useState(false);
	const [errorMessage, setErrorMessage] = useState<string>();
	const inviteLink = useRef<string>(undefined);

	async function addVoters(addedCount: number): Promise<void> {
		inviteLink.current = (await scanInviteLink(phoneIds)) ?? inviteLink.current;
		if (!inviteLink.current) return setErrorMessage('Show a group’s invite on a phone first.');
		setErrorMessage(undefined);
		await voterWorker.addVoters(inviteLink.current, addedCount);
		setVoterCount((count) => count + addedCount);
	}

	async function loadSampleMeeting(): Promise<void> {
		setErrorMessage(undefined);
		setIsLoadingSample(true);
		try {
			inviteLink.current = await voterWorker.loadSampleMeeting(phoneIds, SAMPLE_VOTER_COUNT);
			setVoterCount((count) => count + SAMPLE_VOTER_COUNT);
		} catch (error) {
			setErrorMessage(`The sample meeting did not load. ${String(error)}`);
		} finally {
			setIsLoadingSample(false);
		}
	}

	return { voterCount, isLoadingSample, errorMessage, addVoters, loadSampleMeeting };
}
