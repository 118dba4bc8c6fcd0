import {
	createContext,
	type Dispatch,
	type PropsWithChildren,
	type ReactElement,
	type SetStateAction,
	useEffect,
	useState,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { layoutStyles } from '../components/layoutStyles';
import { useRequiredContext } from '../hooks/useRequiredContext';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Draws bottom sheets above its children. They are not native modals, because iOS cannot present
 * a picker or the share sheet while a modal is closing.
 */
export function BottomSheetHost({ children }: PropsWithChildren): ReactElement {
	const [sheetCount, setSheetCount] = useState(0);

	return (
		<SheetCountContext value={setSheetCount}>
			<Portal.Host>
				<View collapsable={false} aria-hidden={sheetCount > 0} style={layoutStyles.fill}>
					{children}
				</View>
			</Portal.Host>
		</SheetCountContext>
	);
}

/** Hides the content behind a visible sheet from screen readers. Android ignores `aria-modal`. */
export function useHiddenBackground(isSheetVisible: boolean): void {
	const setSheetCount = useRequiredContext(SheetCountContext, 'BottomSheetHost');

	useEffect(() => {
		if (!isSheetVisible) return undefined;
		setSheetCount((count) => count + 1);
		return () => setSheetCount((count) => count - 1);
	}, [isSheetVisible, setSheetCount]);
}
