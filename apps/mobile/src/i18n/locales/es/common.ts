import type { Translation } from '../../Translation';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {
	appName: 'Hallvote',
	back: 'Atrás',
	cancel: 'Cancelar',
	change: 'Cambiar',
	close: 'Cerrar',
	dismiss: 'Ocultar',
	done: 'Listo',
	openSettings: 'Abrir ajustes',
	remove: 'Quitar',
	retry: 'Reintentar',
	you: 'Tú',
	characterCount: '{{length}} de {{limit}} caracteres',
	textTooLong: 'Usa {{limit}} caracteres como máximo.',
	pollStatus: { draft: 'Borrador', open: 'Abierta', closed: 'Cerrada' },
	discard: {
		title: '¿Descartar los cambios?',
		message: 'Se perderá lo que has introducido.',
		confirm: 'Descartar',
		cancel: 'Seguir editando',
	},
	startup: {
		failureTitle: 'Hallvote no pudo iniciarse',
		failureMessage:
			'No se pudieron leer tus grupos y votos. No se ha borrado nada. Libera espacio y vuelve a intentarlo.',
	},
	recovery: {
		title: 'Esta pantalla dejó de funcionar',
		message: 'Tus grupos y votos están a salvo, y los votos se siguen transmitiendo.',
		action: 'Volver a mis grupos',
	},
	meetingNotification: {
		title: 'Reunión en curso',
		description: 'Hallvote está transmitiendo votos. Se detiene solo tras la reunión.',
	},
	scanner: {
		turnTorchOn: 'Encender la linterna',
		turnTorchOff: 'Apagar la linterna',
		permissionTitle: 'Se necesita la cámara',
		denied: 'Hallvote solo usa la cámara para leer códigos. No guarda ninguna imagen.',
		blocked: 'Permite el acceso a la cámara en Ajustes. Hallvote solo la usa para leer códigos.',
		unavailable:
			'Este teléfono no tiene una cámara que Hallvote pueda usar. Copia el enlace y pégalo aquí.',
		allowCamera: 'Permitir la cámara',
		clipboardEmptyTitle: 'No hay nada que pegar',
		clipboardEmptyMessage: 'Copia primero el enlace y vuelve a intentarlo.',
	},
};
