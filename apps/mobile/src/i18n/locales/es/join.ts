import type { Translation } from '../../Translation';
import type { join as english } from '../en/join';

export const join: Translation<typeof english> = {
	invite: {
		title: 'Escanear y unirse',
		instruction: 'Apunta al código QR del grupo',
		paste: 'Pegar enlace de invitación',
		invalidHint: 'Pide el código a un administrador.',
	},
	credential: {
		title: 'Escanear un pase',
		instruction: 'Apunta al código QR de tu pase de votante',
		paste: 'Pegar enlace del pase',
		invalid: 'No es un pase de votante',
		otherGroup: 'Este pase es de otro grupo',
		invalidHint: 'Pide tu pase a un administrador.',
	},
	alreadyJoined: 'Ya estás en este grupo.',
	credentialAdded: 'Pase de votante añadido. No se lo enseñes a nadie.',
	credentialAlreadyAdded: 'Este pase de votante ya está en este teléfono.',
	credentialVoided: 'El pase de votante que escaneaste está anulado. Pide otro a un administrador.',
	replace: {
		title: '¿Sustituir tu pase de votante?',
		message:
			'Este teléfono ya tiene otro pase de este grupo. Los votos emitidos con él siguen contando, y para cambiarlos tendrías que volver a escanearlo.',
		confirm: 'Sustituir el pase',
		cancel: 'Conservar mi pase',
	},
	link: {
		invite: {
			title: '¿Unirte a este grupo?',
			message: 'Únete solo si confías en quien te envió este enlace.',
			confirm: 'Unirme al grupo',
		},
		credential: {
			title: '¿Usar este pase de votante?',
			message: 'Con él podrás participar y votar en este grupo.',
			confirm: 'Usar el pase',
		},
	},
};
