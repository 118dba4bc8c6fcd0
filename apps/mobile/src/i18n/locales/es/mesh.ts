import type { Translation } from '../../Translation';
import type { mesh as english } from '../en/mesh';

export const mesh: Translation<typeof english> = {
	peers: {
		title_one: '{{count, number}} teléfono cerca',
		title_other: '{{count, number}} teléfonos cerca',
		message_one: 'Lleva tu voto por toda la sala.',
		message_other: 'Llevan tu voto por toda la sala.',
	},
	signal: {
		strong_one: '{{count}} fuerte',
		strong_other: '{{count}} fuertes',
		good_one: '{{count}} buena',
		good_other: '{{count}} buenas',
		weak_one: '{{count}} débil',
		weak_other: '{{count}} débiles',
	},
	empty: { title: 'No hay teléfonos cerca', message: 'Tus votos se guardan en este teléfono.' },
	stall: {
		title: 'Parece que el Bluetooth no responde',
		message: 'Lleva 30 segundos sin encontrar teléfonos.',
		restartApp: 'Reinicia primero la app.',
		restartPhone: '¿Sigue igual? Reinicia el teléfono.',
	},
	bluetooth: {
		label: 'Bluetooth',
		on: 'Activado',
		stalled: 'No responde',
		off: 'Desactivado',
		unauthorized: 'Sin permiso',
		unsupported: 'No disponible',
		unknown: 'Iniciando',
	},
	relay: {
		label: 'Repetidor',
		connected: 'Conectado',
		offline: 'Sin conexión',
		disabled: 'Desactivado',
	},
	lastSync: { label: 'Último contacto', never: 'Todavía no' },
};
