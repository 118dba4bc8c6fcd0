import type { CredentialSlipsRequest, InvitePosterRequest } from '../src';

export const TEST_POSTER_LABELS: InvitePosterRequest['labels'] = {
	subtitle: 'Únete y vota',
	steps: ['Abre Hallvote', 'Toca «Escanear para unirse»', 'Mantén el Bluetooth activado'],
	notice: 'Cualquier persona con este código puede unirse.',
};

export const TEST_SLIP_LABELS: CredentialSlipsRequest['labels'] = {
	title: 'Voter pass',
	instructions: 'Open Hallvote and tap “Scan to join”.',
	notice: 'Keep this slip private. Whoever scans it can vote in your place.',
	sheetInstructions: 'Print on one side only. Cut along the solid lines.',
};
