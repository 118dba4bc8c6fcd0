import type { Hex } from '@hallvote/protocol';
import type { Admission } from '../link/handshakeMessage';
import type { Link } from '../link/Link';
import type { LinkRole } from '../link/membershipProof';
import { preferItems } from './preferItems';

/**
 * Seven links in all. Inbound capacity exceeds outbound demand, so a room cannot fill up, and no
 * number of inbound connections can displace the peers that this phone chose.
 */
const MAX_LINK_COUNT_BY_ROLE: Readonly<Record<LinkRole, number>> = {
	central: 3,
	peripheral: 4,
};

export function hasFreeSlot(role: LinkRole, links: readonly Link[]): boolean {
	return links.filter((link) => link.role === role).length < MAX_LINK_COUNT_BY_ROLE[role];
}

/** Whether `link` carries a group that none of the other `links` does. */
function isOnlyLinkForGroup(link: Link, links: readonly Link[]): boolean {
	const otherGroupIds = links.flatMap((other) => (other === link ? [] : other.getGroupIds()));
	return link.getGroupIds().some((groupId) => !otherGroupIds.includes(groupId));
}

/** `openLinks` includes the links whose handshake is in progress. */
export function decideAdmission(newLink: Link, openLinks: readonly Link[]): Admission {
	const admittedLinks = openLinks.filter(
		({ isEstablished, admission }) => isEstablished || (admission && admission !== 'refused'),
	);
	if (isOnlyLinkForGroup(newLink, admittedLinks)) return 'required';
	return hasFreeSlot(newLink.role, admittedLinks) ? 'accepted' : 'refused';
}

/** Of two links to one peer, returns the one to close. The peer selects the same one. */
export function selectDuplicateLink(
	newLink: Link,
	links: readonly Link[],
	localNodeId: Hex,
): Link | undefined {
	const peerNodeId = newLink.getPeerNodeId();
	const oldLink = links.find((link) => link !== newLink && link.getPeerNodeId() === peerNodeId);
	if (!oldLink || !peerNodeId) return undefined;
	// A central connects again when it has lost the old link, which the peripheral may not know.
	if (oldLink.role === newLink.role) return oldLink;
	const retainedRole = localNodeId < peerNodeId ? 'central' : 'peripheral';
	return newLink.role === retainedRole ? oldLink : newLink;
}

/** If `newLink` exceeds its role's limit, returns the other links of which one must close. */
export function listEvictionCandidates(newLink: Link, links: readonly Link[]): Link[] {
	const candidates = links.filter((link) => link !== newLink && link.role === newLink.role);
	if (hasFreeSlot(newLink.role, candidates)) return [];
	// Peers that falsely require links must not take over all of a phone's slots.
	const chosenLinks = [newLink, ...candidates].filter((link) => link.admission !== 'refused');
	const evictableLinks = candidates.filter(
		(link) => chosenLinks.length > 1 || !chosenLinks.includes(link),
	);
	const redundantLinks = preferItems(evictableLinks, (link) => !isOnlyLinkForGroup(link, links));
	return preferItems(redundantLinks, (link) => link.peerAdmission !== 'required');
}
