import type { Translation } from '../../Translation';
import type { chat as english } from '../en/chat';

export const chat: Translation<typeof english> = {
	notice: { title: 'El chat no se guarda', message: 'Se borra al reiniciar la app.' },
	empty: {
		title: 'Aún no hay mensajes',
		message: 'Los mensajes llegan a los teléfonos de la sala, sin tu nombre.',
	},
	inputLabel: 'Escribe a la sala',
	send: 'Enviar',
	blocker: {
		tooLong: 'Acórtalo a {{limit}} caracteres',
		noPeers: 'No hay nadie cerca que reciba mensajes',
		rateLimited: 'Podrás volver a enviar en {{seconds}} s',
	},
};
