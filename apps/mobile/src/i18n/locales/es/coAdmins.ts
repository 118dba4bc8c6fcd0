import type { Translation } from '../../Translation';
import type { coAdmins as english } from '../en/coAdmins';

export const coAdmins: Translation<typeof english> = {
	title: 'Coadmins',
	introduction:
		'Los coadministradores pueden abrir y cerrar votaciones, ver recuentos y exportar resultados.',
	creator: 'Creador',
	coAdmin: 'Coadmin {{number}}',
	since: 'Desde el {{date}}',
	added: 'Añadido {{relativeTime}}',
	steps: {
		heading: 'Añadir un coadmin',
		join: 'Pídele que se una a este grupo.',
		showCode: 'En el menú del grupo, debe tocar <bold>Mi código de miembro</bold>.',
		scan: 'Escanea el código de su pantalla.',
	},
	warning: { title: 'Añade solo a gente de confianza', message: 'Podrán hacer lo mismo que tú.' },
	scan: {
		title: 'Escanear código de miembro',
		instruction: 'Apunta a su código de miembro',
		paste: 'Pegar código de miembro',
	},
	confirmation: {
		question: '¿Añadir como coadmin?',
		message: 'Podrá hacer lo mismo que tú y no podrás retirarle el permiso.',
		compareFingerprint: 'Comprueba que su pantalla muestra esta clave.',
		confirm: 'Añadir coadmin',
		added: 'Coadmin añadido',
	},
};
