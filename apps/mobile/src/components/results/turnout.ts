/**
 * Rounds down, so that 100 means everyone. It is capped, because credentials issued after the
 * poll opened can take `voterCount` past `credentialCount`.
 */
export function computeTurnoutPercent(voterCount: number, credentialCount: number): number {
	if (voterCount === 0) return 0;
	return Math.min(100, Math.floor((100 * voterCount) / credentialCount));
}
