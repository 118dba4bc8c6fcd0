import type { Translation } from '../../Translation';
import type { about as english } from '../en/about';

export const about: Translation<typeof english> = {
	title: 'Cómo se vota',
	summary: 'Y quién puede ver qué',
	steps: {
		open: 'Un administrador abre una votación, que pasa de teléfono en teléfono por Bluetooth.',
		sign: 'Tu teléfono firma tu voto, para que nadie pueda alterarlo por el camino sin que se note.',
		deliver:
			'Los teléfonos cercanos lo llevan hasta los administradores. Con el repetidor, también viaja por internet.',
		publish:
			'Un administrador cierra la votación y publica el resultado. Tu teléfono te dice si tu voto se ha contado.',
	},
	observersHeading: 'Quién puede ver qué',
	observers: {
		members: {
			title: 'Miembros',
			message:
				'Ven las votaciones, los resultados publicados y el chat. Sus teléfonos transportan votos ajenos, así que un miembro con una app modificada puede leer los votos y el recuento en curso, aunque sin nombres.',
		},
		admins: {
			title: 'Administradores',
			message:
				'Ven el recuento en tiempo real y pueden exportar todos los votos. Cada voto lleva un código de votante en vez de un nombre, y ese código se repite de una votación a otra.',
		},
		relay: {
			title: 'El repetidor',
			message:
				'Guarda datos cifrados que no puede leer sin la invitación. Quien lo gestiona puede saber cuándo envían algo los teléfonos, cuánto y desde qué dirección de internet.',
		},
		outsiders: {
			title: 'Quien esté cerca',
			message:
				'Puede saber que un teléfono usa Hallvote. Sin la invitación no puede leer las votaciones, los votos ni el chat.',
		},
	},
	limitsHeading: 'Conviene saber',
	limits: {
		secrecy: {
			title: 'Sin nombres, pero no es voto secreto',
			message:
				'Un miembro cerca de ti con una app modificada podría vincular un voto a tu teléfono. La hora o una respuesta libre reveladora también podrían delatarte, junto con tus demás votos en el grupo.',
		},
		eligibility: {
			title: 'Una persona, un voto: solo con pases',
			message:
				'Sin pases de votante, cualquiera con la invitación puede votar, y repetir desde otro teléfono. Con ellos, confías en el administrador que los imprime.',
		},
		geofence: {
			title: 'Tu ubicación no sale de tu teléfono',
			message:
				'La zona de votación la comprueba el teléfono de cada votante, así que una app modificada podría saltarse ese control.',
		},
	},
};
