import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import logoUrl from './logo.svg';
import './sidebar.css';
import type { SimulatedVoters } from './useSimulatedVoters';

const VOTER_INCREMENTS = [1, 10, 30];

interface SidebarProps {
	voters: SimulatedVoters;
	phoneCount: number;
}

export function Sidebar({ voters, phoneCount }: SidebarProps): ReactElement {
	return (
		<aside className="sidebar">
			<header>
				<img src={logoUrl} alt="" />
				<h1>
					Hallvote <small>Development preview</small>
				</h1>
			</header>
			<p>The phone app, with its real signatures, encryption and gossip, on a fake radio.</p>
			<button
				className="primary"
				disabled={voters.isLoadingSample}
				onClick={voters.loadSampleMeeting}
			>
				<Icon name="play" />
				{voters.isLoadingSample ? 'Loading…' : 'Load a sample meeting'}
			</button>
			<section>
				<h2>Or hold your own</h2>
				<ol>
					<li>Create a group on one phone.</li>
					<li>On another, tap Scan to join and point its camera at the first.</li>
					<li>Open a poll from the Admin tab.</li>
				</ol>
			</section>
			<section>
				<h2>
					Simulated voters <output aria-label="Simulated voters">{voters.voterCount}</output>
				</h2>
				<p>They scan the invite on screen, or reuse the last one, and vote over Bluetooth.</p>
				<div className="voter-buttons">
					{VOTER_INCREMENTS.map((count) => (
						<button key={count} onClick={() => voters.addVoters(count)}>
							Add {count}
						</button>
					))}
				</div>
			</section>
			{voters.errorMessage && <p role="alert">{voters.errorMessage}</p>}
			<nav>
				{phoneCount === 1 && (
					<a href="/devices">
						<Icon name="view-column-outline" /> Three phones side by side
					</a>
				)}
				<a href="/" target="_blank">
					<Icon name="open-in-new" /> Another phone in a new tab
				</a>
			</nav>
		</aside>
	);
}
