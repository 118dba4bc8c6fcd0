import type { Environment } from '../environment';
import type { MeshGroup } from '../MeshGroup';
import type { Scheduler } from '../Scheduler';
import type { GroupPeers } from './GroupPeers';

/** What the gossip, digest and routing modules of one group share. */
export interface GroupContext extends Environment {
	group: MeshGroup;
	peers: GroupPeers;
	scheduler: Scheduler;
}
