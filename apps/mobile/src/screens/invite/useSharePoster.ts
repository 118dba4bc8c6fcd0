import { createInvitePoster } from '@hallvote/formats';
import { useTranslation } from 'react-i18next';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useServices } from '../../providers/ServicesProvider';

/** Returns a function that opens the share sheet, which offers printing, on a PDF of the invite. */
export function useSharePoster(): (groupName: string, link: string) => Promise<void> {
	const { t } = useTranslation('invite');
	const { files, sharing } = useServices();
	const { runTask } = useProgressTask();

	return async (groupName, link) => {
		const fontBytes = await files.readFontFile();
		const labels = {
			subtitle: t('subtitle'),
			steps: [t('poster.openApp'), t('poster.scan'), t('poster.keepBluetoothOn')],
			notice: t('warning.title'),
		};
		const poster = await runTask((task) =>
			createInvitePoster({ groupName, link, fontBytes, labels }, task),
		);
		if (poster) await sharing.shareFile(poster);
	};
}
