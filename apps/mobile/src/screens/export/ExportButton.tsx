import type { PollView } from '@hallvote/engine';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { ExportSheet } from './ExportSheet';

interface ExportButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
	poll: PollView;
}

/** Opens the export sheet for one poll. */
export function ExportButton({ poll, ...buttonProps }: ExportButtonProps): ReactElement {
	const [isSheetVisible, setIsSheetVisible] = useState(false);

	return (
		<>
			<Button {...buttonProps} icon="tray-arrow-up" onPress={() => setIsSheetVisible(true)} />
			{isSheetVisible && (
				<ExportSheet
					groupId={poll.groupId}
					pollId={poll.id}
					onDismiss={() => setIsSheetVisible(false)}
				/>
			)}
		</>
	);
}
