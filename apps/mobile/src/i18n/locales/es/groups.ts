import type { Translation } from '../../Translation';
import type { groups as english } from '../en/groups';

export const groups: Translation<typeof english> = {
	tagline: 'Todos con voz y voto',
	heading: 'Tus grupos',
	scan: 'Escanear y unirse',
	empty: {
		title: 'Vota en grupo,\nincluso sin cobertura',
		message: 'Los votos cruzan la sala de teléfono en teléfono. No hace falta una cuenta.',
	},
	role: { admin: 'Admin', member: 'Miembro' },
	relay: 'Repetidor',
	bluetoothOnly: 'Solo Bluetooth',
	openPolls_zero: 'Sin votaciones abiertas',
	openPolls_one: '{{count, number}} votación abierta',
	openPolls_other: '{{count, number}} votaciones abiertas',
	menu: { label: 'Menú de la app', language: 'Idioma' },
	create: {
		title: 'Crear un grupo',
		submit: 'Crear grupo',
		nameLabel: 'Nombre del grupo',
		namePlaceholder: 'Tu asociación',
		nameEmpty: 'Ponle un nombre al grupo.',
		relayLabel: 'Usar el repetidor',
		relaySummary: 'Envía los votos también por internet',
		relayDescription:
			'Llega a quien se une tarde y a otras salas. Solo tu grupo puede leer lo que se envía. Si lo desactivas, nada sale de la sala.',
		relayIsFinal: 'No podrás cambiarlo después.',
	},
	icon: {
		label: 'Icono del grupo',
		hint: 'Opcional, necesita el repetidor',
		add: 'Añadir',
		addLabel: 'Añadir icono del grupo',
		change: 'Cambiar icono del grupo',
		remove: 'Quitar icono del grupo',
		changed: 'Se cambió el icono del grupo.',
		removed: 'Se quitó el icono del grupo.',
	},
};
