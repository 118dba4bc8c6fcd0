import type { Translation } from '../../Translation';
import type { hub as english } from '../en/hub';

export const hub: Translation<typeof english> = {
	tabs: { Polls: 'Votaciones', Chat: 'Chat', Mesh: 'Red', Admin: 'Admin' },
	tabWithUnread: '{{label}}, {{count, number}} sin leer',
	peerCount: '{{peerCount}} cerca',
	menu: {
		label: 'Menú del grupo',
		invite: 'Invitar a otras personas',
		holdsCredential: 'Este teléfono ya tiene un pase',
	},
	bluetooth: {
		off: { title: 'Bluetooth desactivado', message: 'Actívalo para enviar votos.' },
		unauthorized: { title: 'Bluetooth sin permiso', message: 'Da permiso para enviar votos.' },
		unsupported: {
			title: 'Bluetooth no disponible',
			message: 'Este teléfono solo puede participar mediante el repetidor.',
		},
		scanBlocked: {
			title: 'Ubicación desactivada',
			message: 'Actívala para encontrar teléfonos cercanos.',
		},
		otherPhoneNeeded: 'Este grupo lo necesita. Usa otro teléfono.',
		relayOnly: 'Solo se usa el repetidor.',
		allow: 'Permitir',
		settings: 'Ajustes',
	},
	rationale: {
		title: 'Hallvote necesita Bluetooth',
		subtitle: 'Tu teléfono te pedirá permiso. Los más antiguos lo llaman acceso a la ubicación.',
		offline: {
			title: 'Funciona sin cobertura',
			message: 'Los votos pasan de teléfono en teléfono.',
		},
		privacy: {
			title: 'Sin emparejar y sin nombres',
			message: 'Solo tu grupo puede leer lo que se envía.',
		},
		battery: {
			title: 'Se detiene solo',
			message: 'Solo sigue en segundo plano durante una reunión.',
		},
		continue: 'Continuar',
		notNow: 'Ahora no',
	},
	leave: {
		action: 'Salir del grupo',
		title: '¿Salir de este grupo?',
		message:
			'Sus votaciones, votos, chat y claves se borran de este teléfono. Necesitarás una invitación para volver.',
		confirm: 'Salir',
		undelivered: {
			title_one: 'Tu voto no ha llegado a ningún admin',
			title_other: '{{count, number}} de tus votos no han llegado a ningún admin',
			message_one: 'Si sales ahora, puede que nunca se cuente.',
			message_other: 'Si sales ahora, puede que nunca se cuenten.',
		},
		onlyAdmin: {
			title: 'Solo tú administras el grupo',
			message:
				'Nadie podrá volver a abrir votaciones ni exportar resultados, ni siquiera tú. Añade antes a otro admin.',
		},
		admin: {
			title: 'Dejarás de administrar el grupo',
			message:
				'Tus borradores también se borran. Exporta antes los resultados que hayas publicado.',
		},
		credential: {
			title: 'Tu pase de votante se borrará',
			message: 'Conserva el pase impreso si quieres volver a votar.',
		},
	},
};
