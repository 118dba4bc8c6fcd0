import type { Translation } from '../../Translation';
import type { invite as english } from '../en/invite';

export const invite: Translation<typeof english> = {
	title: 'Invitar',
	subtitle: 'Únete y vota',
	codeLabel: 'Código QR de invitación',
	caption: 'Abre Hallvote y toca <bold>Escanear y unirse</bold>',
	creatorKey: 'Clave del creador {{fingerprint}}',
	warning: {
		title: 'Cualquiera con este código puede unirse',
		message: 'Muéstralo solo a quien deba votar.',
		messageWithCredentials:
			'Podrá seguir la reunión, chatear y votar cuando no se pida pase de votante.',
	},
	shareLink: 'Compartir enlace',
	shareMessage:
		'Únete a «{{groupName}}» en Hallvote. Abre este enlace, o cópialo y pégalo en Escanear y unirse.',
	print: 'Imprimir',
	poster: {
		openApp: 'Abre Hallvote',
		scan: 'Toca «Escanear y unirse»',
		keepBluetoothOn: 'Deja el Bluetooth activado',
	},
	memberCode: {
		title: 'Mi código de miembro',
		subtitle: 'Para ser coadministrador',
		codeLabel: 'Código QR de miembro',
		ownKey: 'Tu clave {{fingerprint}}',
		share: 'Compartir código',
		member: {
			title: 'Pide a un administrador que lo escanee',
			message: 'No revela nada sobre tus votos.',
		},
		admin: {
			title: 'Administras este grupo',
			message: 'Tus herramientas están en la pestaña Admin.',
		},
	},
};
