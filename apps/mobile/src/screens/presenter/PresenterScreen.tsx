import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../../components/layoutStyles';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRemovalConfirmation } from '../../hooks/useRemovalConfirmation';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectPoll, selectVoterCount } from '../../store/selectors';
import { presenterColors, spacing } from '../../theme/theme';
import { OutcomePanel } from './OutcomePanel';
import { PresenterHeader } from './PresenterHeader';
import { QuestionPanel } from './QuestionPanel';
import { ResultBarsPanel } from './ResultBarsPanel';
import { ScaleToFit } from './ScaleToFit';
import { TurnoutPanel } from './TurnoutPanel';

const MARGIN_TO_WIDTH_RATIO = 0.057;
const PANEL_WIDTH_DP = 356;
const PANEL_GAP_DP = 36;

/** Of the running tally, this screen selects only the voter count, so it cannot show the rest. */
export function PresenterScreen({ route }: RootScreenProps<'Presenter'>): ReactElement | null {
	const { pollId } = route.params;
	const { t } = useTranslation('presenter');
	const { width, height } = useWindowDimensions();
	const insets = useSafeAreaInsets();
	const poll = useAppSelector((state) => selectPoll(state, pollId));
	const voterCount = useAppSelector((state) => selectVoterCount(state, pollId));
	useKeepAwake();
	// The screen below this one is the tally, and the phone may still be mirrored.
	useRemovalConfirmation(poll?.result === null, t('exitWarning', { returnObjects: true }));
	if (!poll) return null;

	const isLandscape = width > height;
	const marginStyle = {
		paddingTop: insets.top,
		paddingBottom: Math.max(insets.bottom, spacing.medium),
		paddingHorizontal: Math.max(insets.left, insets.right, width * MARGIN_TO_WIDTH_RATIO),
	};
	const publishedTally = poll.result?.tally;

	return (
		<View style={[styles.screen, marginStyle]}>
			<PresenterHeader poll={poll} hasMotif={width > 2 * PANEL_WIDTH_DP} />
			<ScaleToFit contentWidth={isLandscape ? 2 * PANEL_WIDTH_DP + PANEL_GAP_DP : PANEL_WIDTH_DP}>
				<View style={[styles.panels, isLandscape && styles.sideBySide]}>
					<View style={isLandscape && (publishedTally ? styles.narrowPanel : layoutStyles.fill)}>
						{publishedTally ? (
							<OutcomePanel poll={poll} tally={publishedTally} />
						) : (
							<QuestionPanel poll={poll} />
						)}
					</View>
					<View style={isLandscape && layoutStyles.fill}>
						{publishedTally ? (
							<ResultBarsPanel poll={poll} tally={publishedTally} />
						) : (
							<TurnoutPanel poll={poll} voterCount={voterCount} />
						)}
					</View>
				</View>
			</ScaleToFit>
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1, backgroundColor: presenterColors.background },
	panels: { gap: PANEL_GAP_DP, paddingVertical: spacing.small },
	sideBySide: { flexDirection: 'row', alignItems: 'center' },
	narrowPanel: { flex: 0.73 },
});
