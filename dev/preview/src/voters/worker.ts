import { expose } from 'comlink';
import { loadSampleMeeting } from './sampleMeeting';
import { enableAutomaticVoting, startVoters } from './simulatedVoters';

async function addVoters(inviteLink: string, voterCount: number): Promise<void> {
	(await startVoters(inviteLink, voterCount)).forEach(enableAutomaticVoting);
}

const voterWorker = { addVoters, loadSampleMeeting };

export type VoterWorker = typeof voterWorker;

expose(voterWorker);
