import { computeSha256, encodeUtf8, fromHex } from '@hallvote/protocol';
import { useMemo } from 'react';
import type { AvatarColors } from '../theme/colors';
import { useAppTheme } from '../theme/theme';

interface AvatarStyle extends AvatarColors {
	/** 32 bytes that depend only on the seed, for varying a generated shape. */
	digest: Uint8Array;
}

/** Gives `seed` the same colours on every phone. */
export function useAvatarStyle(seed: string): AvatarStyle {
	const { avatarColors } = useAppTheme();
	const digest = useMemo(() => fromHex(computeSha256(encodeUtf8(seed))), [seed]);
	const [firstByte = 0] = digest;
	return { ...(avatarColors[firstByte % avatarColors.length] ?? avatarColors[0]), digest };
}
