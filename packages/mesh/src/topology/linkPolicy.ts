import type { Hex } from '@hallvote/protocol';
import type { Admission } from '../link/handshakeMessage';
import type { Link } from '../link/Link';
import type { LinkRole } from '../link/membershipProof';
import { preferItems } from './preferItems';

export type LinkLimits = Readonly<Record<LinkRole, number>>;

const MAX_LINK_COUNT = 7;

/**
 * Inbound capacity exceeds outbound demand, so a room cannot fill up, and no number of inbound
 * connections can displace the peers that this phone chose.
 */
export const MEMBER_LINK_LIMITS: LinkLimits = { central: 3, peripheral: 4 };

/** Every vote crosses one of an admin's links, so an admin also fills unused inbound slots. */
export const ADMIN_LINK_LIMITS: LinkLimits = { central: 5, peripheral: 4 };

export function hasFreeSlot(role: LinkRole, links: readonly Link[], limits: LinkLimits): boolean {
	const roleLinkCount = links.filter((link) => link.role === role).length;
	return links.length < MAX_LINK_COUNT && roleLinkCount < limits[role];
}

/** Whether `link` carries a group that none of the other `links` does. */
function isOnlyLinkForGroup(link: Link, links: readonly Link[]): boolean {
	const otherGroupIds = links.flatMap((other) => (other === link ? [] : other.getGroupIds()));
	return link.getGroupIds().some((groupId) => !otherGroupIds.includes(groupId));
}

/** `openLinks` includes the links whose handshake is in progress. */
export function decideAdmission(
	newLink: Link,
	openLinks: readonly Link[],
	limits: LinkLimits,
): Admission {
	const admittedLinks = openLinks.filter(
		({ isEstablished, admission }) => isEstablished || (admission && admission !== 'refused'),
	);
	if (isOnlyLinkForGroup(newLink, admittedLinks)) return 'required';
	return hasFreeSlot(newLink.role, admittedLinks, limits) ? 'accepted' : 'refused';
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

/** If `newLink` exceeds a limit, returns the other links of which one must close. */
export function listEvictionCandidates(
	newLink: Link,
	links: readonly Link[],
	limits: LinkLimits,
): Link[] {
	const otherLinks = links.filter((link) => link !== newLink);
	if (hasFreeSlot(newLink.role, otherLinks, limits)) return [];
	const candidates = otherLinks.filter((link) => link.role === newLink.role);
	// Peers that falsely require links must not take over all of a phone's slots.
	const chosenLinks = [newLink, ...candidates].filter((link) => link.admission !== 'refused');
	const evictableLinks = candidates.filter(
		(link) => chosenLinks.length > 1 || !chosenLinks.includes(link),
	);
	const redundantLinks = preferItems(evictableLinks, (link) => !isOnlyLinkForGroup(link, links));
	return preferItems(redundantLinks, (link) => link.peerAdmission !== 'required');
}
