import type { PollView } from '@hallvote/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCircleStyle, layoutStyles } from '../../components/layoutStyles';
import { presenterColors, spacing } from '../../theme/theme';
import { fitFontSize } from './fitFontSize';
import { getListDensity, MAX_LABEL_LINE_COUNT } from './listDensity';
import { PresenterText } from './PresenterText';

export function QuestionPanel({ poll }: { poll: PollView }): ReactElement {
	const { t } = useTranslation('presenter');
	const { title, optionLabels, status } = poll;
	const density = getListDensity(optionLabels.length);
	const titleSize = fitFontSize(title, 1.6 * density.fontSize, 44);

	return (
		<View style={{ gap: 2 * density.gap }}>
			<PresenterText role="heading" size={titleSize} weight="700">
				{title}
			</PresenterText>
			<View style={[styles.options, { rowGap: density.gap }]}>
				{optionLabels.map((label) => (
					<View key={label} style={[layoutStyles.row, { width: density.itemWidth }]}>
						<View style={styles.bullet} />
						<PresenterText
							size={fitFontSize(label, density.fontSize, 34)}
							numberOfLines={MAX_LABEL_LINE_COUNT}
							style={layoutStyles.fill}
						>
							{label}
						</PresenterText>
					</View>
				))}
			</View>
			<PresenterText size={16} weight="600" color="accent">
				{t(`prompt.${status}`)}
			</PresenterText>
		</View>
	);
}

const styles = StyleSheet.create({
	options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
	bullet: { ...getCircleStyle(spacing.small), backgroundColor: presenterColors.bar },
});
