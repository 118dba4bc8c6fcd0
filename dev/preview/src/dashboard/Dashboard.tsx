import { type ReactElement, useEffect, useState } from 'react';
import { listRunningPhoneIds } from '../phone/phoneLock';
import './dashboard.css';
import { PhonePanel } from './PhonePanel';
import { Sidebar } from './Sidebar';
import { useSimulatedVoters } from './useSimulatedVoters';

const PHONE_LIST_REFRESH_INTERVAL_MS = 1_000;

/** The phones on this page and those that run in other tabs. */
function useAllPhoneIds(phoneIds: string[]): string[] {
	const [runningIds, setRunningIds] = useState<string[]>([]);
	useEffect(() => {
		const timer = setInterval(
			() => listRunningPhoneIds().then(setRunningIds),
			PHONE_LIST_REFRESH_INTERVAL_MS,
		);
		return () => clearInterval(timer);
	}, []);
	return Array.from(new Set([...phoneIds, ...runningIds]));
}

export function Dashboard({ phoneIds }: { phoneIds: string[] }): ReactElement {
	const voters = useSimulatedVoters(phoneIds);
	const allPhoneIds = useAllPhoneIds(phoneIds);
	return (
		<>
			<Sidebar voters={voters} phoneCount={phoneIds.length} />
			<main>
				{phoneIds.map((phoneId) => (
					<PhonePanel
						key={phoneId}
						phoneId={phoneId}
						otherPhoneIds={allPhoneIds.filter((otherId) => otherId !== phoneId)}
						isRunning={!voters.isLoadingSample}
					/>
				))}
			</main>
		</>
	);
}
