import type { Scenario } from '../harness/Scenario';
import { createAdminRestartScenario } from './faults/adminRestart';
import { createChatFloodScenario } from './faults/chatFlood';
import { createClockSkewScenario } from './faults/clockSkew';
import { createClusterMergeScenario } from './faults/clusterMerge';
import { createDisconnectDuringOperationScenario } from './faults/disconnectDuringOperation';
import { createDroppedFramesScenario } from './faults/droppedFrames';
import { createForwarderExitScenario } from './faults/forwarderExit';
import { createFragmentBoundaryScenario } from './faults/fragmentBoundary';
import {
	createMissingDisconnectEventScenario,
	createPeerProcessRestartScenario,
} from './faults/halfOpenLinks';
import {
	createAdapterEnabledAfterStartScenario,
	createAdvertisingUnsupportedScenario,
	createEmptyScanResultsScenario,
} from './faults/limitedAdapter';
import { createMalformedMessageScenario } from './faults/malformedMessage';
import { createMaliciousForwarderScenario } from './faults/maliciousForwarder';
import { createScanRateLimitScenario } from './faults/scanRateLimit';
import { createSelectiveForwardingScenario } from './faults/selectiveForwarding';
import { createStoreAndForwardScenario } from './faults/storeAndForward';
import { createSuspendedTimersScenario } from './faults/suspendedTimers';
import { createUnidirectionalLinkScenario } from './faults/unidirectionalLink';
import {
	createCredentialedVotersScenario,
	createUncredentialedVotersScenario,
} from './meetings/credentials';
import { createLateJoinerScenario } from './meetings/lateJoiner';
import { createSmallRoomScenario, createSmallRoomWithoutAdminScenario } from './meetings/smallRoom';
import { createThreeAdminsScenario } from './meetings/threeAdmins';

/** The values of `--scenario`. A scenario has state, so each run creates its own. */
export const SCENARIOS = {
	adapter_enabled_after_start: createAdapterEnabledAfterStartScenario,
	unidirectional_link: createUnidirectionalLinkScenario,
	missing_disconnect_event: createMissingDisconnectEventScenario,
	peer_process_restart: createPeerProcessRestartScenario,
	suspended_timers: createSuspendedTimersScenario,
	empty_scan_results: createEmptyScanResultsScenario,
	advertising_unsupported: createAdvertisingUnsupportedScenario,
	fragment_boundary: createFragmentBoundaryScenario,
	dropped_frames: createDroppedFramesScenario,
	disconnect_during_operation: createDisconnectDuringOperationScenario,
	scan_rate_limit: createScanRateLimitScenario,
	malformed_message: createMalformedMessageScenario,
	clock_skew: createClockSkewScenario,
	cluster_merge: createClusterMergeScenario,
	store_and_forward: createStoreAndForwardScenario,
	admin_restart: createAdminRestartScenario,
	forwarder_exit: createForwarderExitScenario,
	selective_forwarding: createSelectiveForwardingScenario,
	malicious_forwarder: createMaliciousForwarderScenario,
	chat_flood: createChatFloodScenario,
	small_room: createSmallRoomScenario,
	small_room_without_admin: createSmallRoomWithoutAdminScenario,
	late_joiner: createLateJoinerScenario,
	three_admins: createThreeAdminsScenario,
	credentialed_voters: createCredentialedVotersScenario,
	uncredentialed_voters: createUncredentialedVotersScenario,
} satisfies Record<string, () => Scenario>;
