import type { Translation } from '../../Translation';
import type { tally as english } from '../en/tally';

export const tally: Translation<typeof english> = {
	title: { live: 'Recuento en vivo', provisional: 'Recuento', published: 'Resultado publicado' },
	loading: 'Contando los votos',
	voters_one: 'votante',
	voters_other: 'votantes',
	votersSoFar_one: 'votante por ahora',
	votersSoFar_other: 'votantes por ahora',
	arrivals: {
		title: 'Votantes por minuto',
		summary: 'Votantes por minuto, desde el más antiguo: {{voterCounts}}',
		now: 'Ahora',
	},
	disconnected: {
		title: 'Los votos no llegan a este teléfono',
		message: 'Comprueba que el Bluetooth está activado y quédate cerca de los votantes.',
	},
	provisional: {
		title: 'Recuento provisional',
		arriving: 'Siguen llegando votos.',
		idle: 'Sin votos nuevos en {{seconds}} segundos.',
		disconnected: 'Este teléfono no tiene conexión, así que pueden faltar votos.',
	},
	present: 'Proyectar',
	exportProvisional: 'Exportar recuento provisional',
	draftRunoff: 'Preparar segunda vuelta',
	castOwnVote: 'Emitir tu voto',
	showOwnVote: 'Ver o cambiar tu voto',
};
