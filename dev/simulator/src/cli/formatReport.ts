import type { SimulationReport } from '../harness/runSimulation';

export function formatSeconds(seconds: number | null): string {
	return seconds === null ? 'not reached' : `${seconds.toFixed(1)} s`;
}

export function formatKilobytes(byteCount: number): string {
	return `${(byteCount / 1_000).toFixed(1)} kB`;
}

/** Rounds down, so that 100% means everyone. */
export function formatPercent(ratio: number): string {
	return `${(Math.floor(1_000 * ratio) / 10).toFixed(1)}%`;
}

export function formatReport(report: SimulationReport): string {
	const rows = Object.entries({
		'Phones that received the poll': formatPercent(report.coverageRatio),
		'Votes cast': report.castVoteCount,
		"Votes in the admin's tally": report.tallyVoteCount,
		'Missing votes whose author stayed': report.missingVoteCount,
		'Poll on 99% of phones': formatSeconds(report.pollP99Seconds),
		'Admin holds 99% of votes': report.tallyP99SecondsByPoll.map(formatSeconds).join(', '),
		'Lower bound': formatSeconds(report.lowerBoundSeconds),
		'95% of voters see Counted': formatSeconds(report.receiptP95Seconds),
		'Sent per phone, median': formatKilobytes(report.medianBytesSent),
		'Sent per phone, maximum': formatKilobytes(report.maxBytesSent),
		...report.scenarioMetrics,
	});
	const labelWidth = Math.max(...rows.map(([label]) => label.length));
	return [
		`Simulated: ${report.deviceCount} phones, ${report.policy} policy, ` +
			`${report.profile} profile, seed ${report.seed}`,
		'',
		...rows.map(([label, value]) => `${label.padEnd(labelWidth)}  ${value ?? 'not reached'}`),
		...report.warnings.map((warning) => `Logged by a phone: ${warning}`),
	].join('\n');
}
