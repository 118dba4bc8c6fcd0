import type { Translation } from '../../Translation';
import type { presenter as english } from '../en/presenter';

export const presenter: Translation<typeof english> = {
	prompt: {
		open: 'Vota ahora en Hallvote',
		closed: 'Votación cerrada. En breve, el resultado.',
	},
	haveVoted_one: 'ha votado',
	haveVoted_other: 'han votado',
	votersPerSeat_one: 'Cada punto representa a {{count, number}} votante',
	votersPerSeat_other: 'Cada punto representa a {{count, number}} votantes',
	majorityBase_one: 'Sobre {{count, number}} voto',
	majorityBase_other: 'Sobre {{count, number}} votos',
	abstainCount_one: '{{count, number}} abstención',
	abstainCount_other: '{{count, number}} abstenciones',
	exit: 'Salir de la proyección',
	exitWarning: {
		title: 'Primero, deja de proyectar',
		message: 'La siguiente pantalla muestra el recuento, y el resultado aún no está publicado.',
		confirmLabel: 'Ver el recuento',
	},
};
