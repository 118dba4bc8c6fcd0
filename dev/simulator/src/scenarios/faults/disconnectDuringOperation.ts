import type { Scenario } from '../../harness/Scenario';
import type { ConnectFault, SimulatedConnection, WriteFault } from '../../radio';

const CONNECT_FAULTS: ConnectFault[] = ['hang', 'reject'];
const WRITE_FAULTS: WriteFault[] = ['disconnect', 'hang', 'reject'];
/** The two frames of the hello, the proofs, and the admission. */
const HANDSHAKE_WRITE_INDEXES = [0, 1, 2, 3];
const PHONES_PER_FAULT_SET = 30;

interface PlannedWriteFault {
	isCentral: boolean;
	writeIndex: number;
	fault: WriteFault;
}

const PLANNED_WRITE_FAULTS: PlannedWriteFault[] = [true, false].flatMap((isCentral) =>
	HANDSHAKE_WRITE_INDEXES.flatMap((writeIndex) =>
		WRITE_FAULTS.map((fault) => ({ isCentral, writeIndex, fault })),
	),
);

/**
 * Every link breaks as the poll opens. While they are set up again, each fault occurs at each step
 * in each role, once per 30 phones. No peripheral can drop its central.
 */
export function createDisconnectDuringOperationScenario(): Scenario {
	const pendingConnectFaults: ConnectFault[] = [];
	const pendingWriteFaults: PlannedWriteFault[] = [];
	let plannedFaultCount = 0;

	function countPendingFaults(): number {
		return pendingConnectFaults.length + pendingWriteFaults.length;
	}

	function getWriteFault(connection: SimulatedConnection): WriteFault | undefined {
		const isCentral = connection === connection.link.centralConnection;
		const index = pendingWriteFaults.findIndex(
			(planned) => planned.isCentral === isCentral && planned.writeIndex === connection.writeCount,
		);
		return index === -1 ? undefined : pendingWriteFaults.splice(index, 1)[0]?.fault;
	}

	return {
		onPollOpened({ phones }) {
			for (let count = 0; count < phones.length; count += PHONES_PER_FAULT_SET) {
				pendingConnectFaults.push(...CONNECT_FAULTS);
				pendingWriteFaults.push(...PLANNED_WRITE_FAULTS);
				plannedFaultCount += CONNECT_FAULTS.length + PLANNED_WRITE_FAULTS.length;
			}
			for (const { adapter } of phones) {
				adapter.faults.isPeripheralCloseIgnored = true;
				adapter.faults.getConnectFault = () => pendingConnectFaults.pop();
				adapter.faults.getWriteFault = getWriteFault;
				for (const { link } of adapter.connections) link.disconnect();
			}
		},
		getMetrics: () => ({
			plannedFaultCount,
			injectedFaultCount: plannedFaultCount - countPendingFaults(),
		}),
	};
}
