import type { Translation } from '../../Translation';
import type { results as english } from '../en/results';

export const results: Translation<typeof english> = {
	number: '{{value, number}}',
	percent: '{{percent, number}}%',
	rules: { plurality: 'Más votos', simpleMajority: 'Más de la mitad', twoThirds: 'Dos tercios' },
	requirement: {
		plurality: 'el mayor número de votos',
		simpleMajority: 'más de la mitad',
		twoThirds: 'al menos dos tercios',
	},
	verdict: {
		plurality: 'La más votada',
		majority: 'Mayoría alcanzada',
		undecided: 'Sin decisión',
		provisional: 'Resultado provisional',
	},
	winner_one: '{{winnerCount, number}} de {{count, number}} voto. Necesitaba {{requirement}}.',
	winner_other: '{{winnerCount, number}} de {{count, number}} votos. Necesitaba {{requirement}}.',
	tie: {
		headline: 'Empate',
		explanation_one:
			'{{candidateCount, number}} respuestas empatan con {{count, number}} voto cada una.',
		explanation_other:
			'{{candidateCount, number}} respuestas empatan con {{count, number}} votos cada una.',
	},
	noMajority: {
		headline: 'Sin mayoría',
		explanation: 'Ninguna respuesta obtuvo {{requirement}} de {{majorityBase, number}} votos.',
		noVotes: 'Ninguna respuesta recibió votos.',
	},
	noQuorum: {
		headline: 'Sin cuórum',
		explanation_one: 'Participó {{count, number}} votante. El mínimo era {{quorum, number}}.',
		explanation_other: 'Participaron {{count, number}} votantes. El mínimo era {{quorum, number}}.',
	},
	barSummary_one: '{{label}}: {{count, number}} voto, {{percent, number}}%',
	barSummary_other: '{{label}}: {{count, number}} votos, {{percent, number}}%',
	writeIns: 'Respuestas libres',
	writeInSummary_one: '{{text}}: {{count, number}} voto',
	writeInSummary_other: '{{text}}: {{count, number}} votos',
	otherWriteIns: 'Resto de respuestas libres',
	showMore_one: 'Ver {{count, number}} respuesta más',
	showMore_other: 'Ver {{count, number}} respuestas más',
	voters: 'Votantes',
	voterCount_one: '{{count, number}} votante',
	voterCount_other: '{{count, number}} votantes',
	abstained: 'Abstenciones',
	lateVotes: 'Votos tardíos, no contados',
	quorum: {
		label: 'Cuórum de {{quorum, number}}',
		met: 'Hay cuórum (mín. {{quorum, number}})',
		notMet: 'Sin cuórum (mín. {{quorum, number}})',
		metValue: 'Sí',
		notMetValue: 'No',
	},
	turnout: {
		label: 'Participación',
		share_one: '{{percent, number}}% de {{count, number}} pase',
		share_other: '{{percent, number}}% de {{count, number}} pases',
		exceeded_one:
			'{{count, number}} votante por encima del número de pases que había al abrir la votación.',
		exceeded_other:
			'{{count, number}} votantes por encima del número de pases que había al abrir la votación.',
	},
	localCount: 'Cuenta los votos que han llegado a este teléfono.',
	publishedAt: 'Publicado por un administrador el {{date}}, {{time}}.',
	majorityBase_one: 'Porcentajes sobre {{count, number}} voto, sin abstenciones.',
	majorityBase_other: 'Porcentajes sobre {{count, number}} votos, sin abstenciones.',
};
