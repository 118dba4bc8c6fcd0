import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../theme/theme';
import { Card } from './Card';

interface OptionCardProps {
	isSelected: boolean;
	children: ReactNode;
}

/** The frame of an option. Its border and padding total 2 dp, so selecting it moves nothing. */
export function OptionCard({ isSelected, children }: OptionCardProps): ReactElement {
	const { colors } = useAppTheme();
	const selectedColors = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
	return (
		<Card style={isSelected ? [styles.selected, selectedColors] : styles.unselected}>
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({
	unselected: { padding: 1 },
	selected: { padding: 0, borderWidth: 2 },
});
