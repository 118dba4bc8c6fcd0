import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { type NodeGeometry, Nodes } from '../../components/illustrations/Nodes';
import { useAvatarStyle } from '../../hooks/useAvatarStyle';
import { sizes } from '../../theme/theme';

const NODE_COUNT = 5;

/** Puts one node in each fifth of a circle. `digest` varies their position, size and order. */
function createNodes(digest: Uint8Array): NodeGeometry[] {
	return Array.from(digest.slice(-NODE_COUNT), (byte, sectorIndex) => ({ byte, sectorIndex }))
		.sort((left, right) => left.byte - right.byte)
		.map(({ byte, sectorIndex }) => {
			const angle = (2 * Math.PI * (sectorIndex + (byte % 8) / 20)) / NODE_COUNT;
			const distance = 9 + (byte % 3);
			return [distance * Math.cos(angle), distance * Math.sin(angle), 2 + (byte % 5) * 0.3];
		});
}

/** A small graph that is the same for one author on every phone. */
export function ChatAvatar({ authorShort }: { authorShort: string }): ReactElement {
	const { background, foreground, digest } = useAvatarStyle(authorShort);
	const nodes = createNodes(digest);
	const edgesPath = `M${nodes.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

	return (
		<View aria-hidden>
			<Svg width={sizes.avatarSize} height={sizes.avatarSize} viewBox="-18 -18 36 36">
				<Circle r={18} fill={background} />
				<Path
					d={edgesPath}
					fill="none"
					stroke={foreground}
					strokeWidth={1.4}
					strokeLinejoin="round"
				/>
				<Nodes nodes={nodes} fill={foreground} />
			</Svg>
		</View>
	);
}
