import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorKey } from '../../i18n/getErrorKey';
import { useServices } from '../../providers/ServicesProvider';
import type { NoticeTone } from '../Notice';

/** The camera reports a code repeatedly. It counts again only after this long out of view. */
const REPEAT_SCAN_INTERVAL_MS = 2_000;

export interface ScanFeedback {
	tone: NoticeTone;
	title: string;
	message?: string;
}

export type CodeListener = (text: string) => Promise<ScanFeedback | undefined>;

interface CodeHandler {
	feedback: ScanFeedback | undefined;
	handleScannedCode(text: string): void;
	pasteCode(): Promise<void>;
}

/** Passes scanned and pasted codes to `onCode`, one at a time, and keeps its latest feedback. */
export function useCodeHandler(onCode: CodeListener): CodeHandler {
	const { t } = useTranslation(['common', 'errors']);
	const { device, environment } = useServices();
	const { clock } = environment;
	const [feedback, setFeedback] = useState<ScanFeedback>();
	const isBusyRef = useRef(false);
	const lastScanRef = useRef({ text: '', timeMs: 0 });
	useAnnouncement(feedback?.title);

	async function submitCode(text: string): Promise<void> {
		isBusyRef.current = true;
		try {
			setFeedback(await onCode(text));
		} catch (error) {
			setFeedback({ tone: 'error', title: t(`errors:${getErrorKey(error)}`) });
		}
		isBusyRef.current = false;
		lastScanRef.current.timeMs = clock.getMonotonicTimeMs();
	}

	function handleScannedCode(text: string): void {
		if (isBusyRef.current) return;
		const previous = lastScanRef.current;
		const timeMs = clock.getMonotonicTimeMs();
		lastScanRef.current = { text, timeMs };
		const isRepeat = text === previous.text && timeMs - previous.timeMs < REPEAT_SCAN_INTERVAL_MS;
		if (!isRepeat) void submitCode(text);
	}

	async function pasteCode(): Promise<void> {
		const text = await device.readClipboardText();
		if (text.trim() === '') {
			setFeedback({
				tone: 'warning',
				title: t('scanner.clipboardEmptyTitle'),
				message: t('scanner.clipboardEmptyMessage'),
			});
		} else if (!isBusyRef.current) {
			await submitCode(text);
		}
	}

	return { feedback, handleScannedCode, pasteCode };
}
