import type { GroupView } from '@hallvote/engine';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useAvatarStyle } from '../hooks/useAvatarStyle';
import { sizes } from '../theme/theme';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

const CORNER_RADIUS_RATIO = 0.28;
const FONT_SIZE_RATIO = 0.36;

function getInitials(name: string): string {
	const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
	return [firstWord, ...otherWords.slice(-1)]
		.map((word) => Array.from(word)[0])
		.join('')
		.toUpperCase();
}

interface GroupIconProps {
	group: Pick<GroupView, 'id' | 'name' | 'iconUri'>;
	size?: number;
}

/** The group's picture, or else its initials. */
export function GroupIcon({ group, size = sizes.groupIconSize }: GroupIconProps): ReactElement {
	const { background, foreground } = useAvatarStyle(group.id);
	const shape = { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO };

	return (
		<View aria-hidden style={[layoutStyles.centered, shape, { backgroundColor: background }]}>
			{group.iconUri ? (
				<Image source={{ uri: group.iconUri }} style={shape} />
			) : (
				<Text
					variant="headlineSmall"
					allowFontScaling={false}
					style={{ color: foreground, fontSize: size * FONT_SIZE_RATIO }}
				>
					{getInitials(group.name)}
				</Text>
			)}
		</View>
	);
}
