import type { Translation } from '../../Translation';
import type { ballot as english } from '../en/ballot';

export const ballot: Translation<typeof english> = {
	title: 'Votación',
	resultTitle: 'Resultado',
	instruction: {
		plurality: 'Elige una opción. Gana la más votada.',
		simpleMajority: 'Elige una opción. Hace falta más de la mitad.',
		twoThirds: 'Elige una opción. Hacen falta dos tercios.',
	},
	options: 'Opciones',
	abstain: 'Abstención',
	writeIn: {
		option: 'Escribir otra respuesta',
		label: 'Tu respuesta',
		empty: 'Escribe tu respuesta o elige una opción.',
	},
	privacy: 'Tu voto nunca lleva tu nombre.',
	canChange: 'Puedes cambiar tu voto hasta que se cierre.',
	latestCounts: 'Solo cuenta tu último voto.',
	submit: 'Enviar voto',
	changeVote: 'Cambiar voto',
	keepVote: 'Mantener mi voto',
	ownVote: 'Tu voto',
	ownWriteIn: 'Tu respuesta libre',
	discard: {
		title: '¿Descartar tu elección?',
		message: 'No cuenta hasta que la envíes.',
		confirm: 'Descartar',
		cancel: 'Volver a la papeleta',
	},
	banner: {
		queued: { title: 'Tu voto está guardado', message: 'Saldrá en cuanto sea posible.' },
		relayed: { title: 'Tu voto va en camino', message: 'Ya ha salido de este teléfono.' },
		seen: { title: 'Tu voto va en camino', message: 'Deja la app abierta para transmitir votos.' },
		counted: { title: 'Tu voto ha llegado', message: 'Lo ha recibido un administrador.' },
	},
	outcome: {
		notVoted: 'No participaste en esta votación.',
		counted: 'Tu voto se ha contado',
		chose: 'Elegiste «{{choice}}».',
		abstained: 'Te abstuviste.',
		late: { title: 'Tu voto no se ha contado', message: 'Llegó fuera de plazo.' },
		lateRecast: {
			title: 'Tu cambio llegó tarde',
			message: 'Se ha contado tu voto anterior, «{{choice}}».',
		},
		superseded: {
			title: 'Un voto posterior sustituyó a este',
			message:
				'Se emitió con tu pase de votante en otro teléfono. Si no fuiste tú, avisa a un administrador.',
		},
		unconfirmed: {
			title: 'Tu voto no está confirmado',
			message: 'Deja la app abierta. Sigue preguntando al administrador si tu voto se ha contado.',
		},
	},
	closed: {
		title: 'La votación se ha cerrado',
		message: 'El resultado aparecerá aquí cuando un administrador lo publique.',
	},
	eligibility: {
		subtitle: 'Solo puede votar quien tenga un pase de votante.',
		credentialMissing: {
			title: 'Necesitas un pase para votar',
			message: 'Pide el tuyo en la entrada. Sin él, puedes chatear y ver el resultado.',
		},
		credentialVoided: {
			title: 'Tu pase está anulado',
			message: 'Un administrador lo anuló antes de abrir esta votación. Pídele otro.',
		},
		credentialTooNew: {
			title: 'Tu pase es posterior a esta votación',
			message: 'Sirve para todas las que se abran a partir de ahora.',
		},
	},
	geofence: {
		subtitle: 'Solo puede votar quien esté en la zona de votación.',
		privacy: 'Tu ubicación no sale de este teléfono.',
		inside: 'Estás en la zona de votación.',
		allow: 'Permitir ubicación',
		checkAgain: 'Volver a comprobar',
		checking: {
			title: 'Comprobando dónde estás',
			message: 'En interiores puede tardar unos segundos.',
		},
		denied: {
			title: 'Se necesita tu ubicación',
			message: 'Al votar, Hallvote comprueba que estás en la zona de votación.',
		},
		blocked: {
			title: 'Se necesita tu ubicación',
			message: 'Permite el acceso a tu ubicación en Ajustes y vuelve aquí.',
		},
		unavailable: {
			title: 'Se necesita tu ubicación',
			message:
				'La ubicación no está disponible en este teléfono. Revisa los Ajustes o pide ayuda a un administrador.',
		},
		servicesDisabled: {
			title: 'La ubicación está desactivada',
			message: 'Actívala en Ajustes y vuelve a comprobar.',
		},
		approximateOnly: {
			title: 'Se necesita tu ubicación exacta',
			message: 'La aproximada no basta. Permite la ubicación exacta en Ajustes.',
		},
		noFix: {
			title: 'No se pudo saber dónde estás',
			message: 'Acércate a una ventana o activa el wifi, y vuelve a comprobar.',
		},
		inaccurate: {
			title: 'Tu ubicación es poco precisa',
			message: 'Acércate a una ventana o activa el wifi, y vuelve a comprobar.',
		},
		outside: {
			title: 'Estás fuera de la zona de votación',
			message: 'Queda a unos {{distance}}.\nEntra en ella y vuelve a comprobar.',
		},
	},
};
