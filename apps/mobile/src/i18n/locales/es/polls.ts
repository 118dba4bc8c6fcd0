import type { Translation } from '../../Translation';
import type { polls as english } from '../en/polls';

export const polls: Translation<typeof english> = {
	empty: {
		title: 'Aún no hay votaciones',
		member: 'Aparecerán aquí en cuanto un administrador abra una.',
		disconnected: 'Aparecerán cuando este teléfono se conecte con el grupo.',
		admin: 'Escribe tu primera pregunta. Nadie la verá hasta que la abras.',
		action: 'Crear una votación',
	},
	vote: 'Votar',
	notVoted: 'Sin votar',
	deliveryLabel: 'Entrega',
	delivery: {
		queued: 'En cola',
		relayed: 'Enviado',
		seen_zero: 'Visto por otros',
		seen_one: 'Visto por {{count, number}}',
		seen_other: 'Visto por {{count, number}}',
		counted: 'Contado',
		notCounted: 'No contado',
		lateRecast: 'Cuenta tu voto anterior',
		superseded: 'Sustituido',
		unconfirmed: 'Sin confirmar',
	},
	hint: {
		seeResult: 'Ver resultado',
		awaitingResult: 'Resultado pendiente',
		credentialNeeded: 'Requiere pase',
	},
	draft: { hint: 'Solo en este teléfono', edit: 'Editar' },
	opened: {
		heading: 'Nueva votación en {{groupName}}',
		announcement: 'Se ha abierto una votación: {{title}}',
		vote: 'Votar ahora',
		view: 'Ver votación',
	},
};
