import type { Hex } from '@hallvote/protocol';
import type { Admission } from '../link/handshakeMessage';
import type { Link } from '../link/Link';

export const MAX_LINK_COUNT = 7;
/** Below half of `MAX_LINK_COUNT`, so that a room always has spare inbound capacity. */
export const MAX_OUTBOUND_LINK_COUNT = 3;

function isOutbound(link: Link): boolean {
	return link.role === 'central';
}

export function hasFreeOutboundSlot(links: readonly Link[]): boolean {
	return links.length < MAX_LINK_COUNT && links.filter(isOutbound).length < MAX_OUTBOUND_LINK_COUNT;
}

export function hasLinkForGroup(links: readonly Link[], groupId: string): boolean {
	return links.some((link) => link.getGroupIds().includes(groupId));
}

/** Whether `link` carries a group that none of the other `links` does. */
function isOnlyLinkForGroup(link: Link, links: readonly Link[]): boolean {
	const otherLinks = links.filter((otherLink) => otherLink !== link);
	return link.getGroupIds().some((groupId) => !hasLinkForGroup(otherLinks, groupId));
}

/** `openLinks` includes the links whose handshake is in progress. */
export function decideAdmission(newLink: Link, openLinks: readonly Link[]): Admission {
	const admittedLinks = openLinks.filter(
		({ isEstablished, admission }) => isEstablished || (admission && admission !== 'refused'),
	);
	if (isOnlyLinkForGroup(newLink, admittedLinks)) return 'required';
	const hasFreeSlot = isOutbound(newLink)
		? hasFreeOutboundSlot(admittedLinks)
		: admittedLinks.length < MAX_LINK_COUNT;
	return hasFreeSlot ? 'accepted' : 'refused';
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

/** If `links`, which include `newLink`, exceed a limit, returns those of which one must close. */
export function listEvictionCandidates(newLink: Link, links: readonly Link[]): Link[] {
	const hasExcessOutboundLink = links.filter(isOutbound).length > MAX_OUTBOUND_LINK_COUNT;
	if (!hasExcessOutboundLink && links.length <= MAX_LINK_COUNT) return [];
	// Otherwise an inbound link closes: its central has shown that it can connect to another phone.
	const candidates = links.filter(
		(link) => link !== newLink && isOutbound(link) === hasExcessOutboundLink,
	);
	const redundantLinks = candidates.filter((link) => !isOnlyLinkForGroup(link, links));
	return redundantLinks.length > 0 ? redundantLinks : candidates;
}
