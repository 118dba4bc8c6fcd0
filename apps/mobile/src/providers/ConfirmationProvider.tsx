import {
	createContext,
	type PropsWithChildren,
	type ReactElement,
	useCallback,
	useRef,
	useState,
} from 'react';
import { View } from 'react-native';
import { type Confirmation, ConfirmDialog } from '../components/ConfirmDialog';
import { layoutStyles } from '../components/layoutStyles';
import { useRequiredContext } from '../hooks/useRequiredContext';

/** Resolves to false if the dialog is cancelled, or is replaced by another. */
type Confirm = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmationContext = createContext<Confirm | null>(null);

export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
	const [confirmation, setConfirmation] = useState<Confirmation>();
	const resolveRef = useRef<(isConfirmed: boolean) => void>(undefined);

	const confirm = useCallback<Confirm>((nextConfirmation) => {
		resolveRef.current?.(false);
		setConfirmation(nextConfirmation);
		return new Promise((resolve) => {
			resolveRef.current = resolve;
		});
	}, []);

	function closeDialog(isConfirmed: boolean): void {
		setConfirmation(undefined);
		resolveRef.current?.(isConfirmed);
	}

	return (
		<ConfirmationContext value={confirm}>
			<View collapsable={false} aria-hidden={confirmation !== undefined} style={layoutStyles.fill}>
				{children}
			</View>
			{confirmation && <ConfirmDialog confirmation={confirmation} onClose={closeDialog} />}
		</ConfirmationContext>
	);
}

export function useConfirmation(): Confirm {
	return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}
