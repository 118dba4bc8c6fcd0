import type { Translation } from '../../Translation';
import type { admin as english } from '../en/admin';

export const admin: Translation<typeof english> = {
	tools: {
		Import: 'Importar',
		Export: 'Exportar',
		Geofence: 'Zona de votación',
		CoAdmins: 'Coadmins',
		Credentials: 'Pases de votante',
		Invite: 'Invitar',
	},
	polls: 'Votaciones',
	newPoll: 'Nueva votación',
	empty: {
		title: 'Crea tu primera votación',
		message: 'O importa el orden del día. Nadie ve una votación hasta que la abres.',
	},
	optionCount_one: '{{count, number}} opción',
	optionCount_other: '{{count, number}} opciones',
	publishedVoterCount_one: 'Publicada · {{count, number}} votante',
	publishedVoterCount_other: 'Publicada · {{count, number}} votantes',
	actionOnPoll: '{{action}}: {{title}}',
	showTally: 'Recuento',
	edit: 'Editar',
	open: {
		label: 'Abrir votación',
		shortLabel: 'Abrir',
		question: '¿Abrir esta votación?',
		message:
			'«{{title}}» llegará a todos los teléfonos del grupo. Después no podrás editarla ni eliminarla.',
		credentialRequired: 'Hace falta un pase de votante',
		validCredentialCount_one: 'La participación se mide sobre {{count, number}} pase válido.',
		validCredentialCount_other: 'La participación se mide sobre {{count, number}} pases válidos.',
		credentialNotRequired: {
			title: 'No hace falta pase de votante',
			message: 'Puede votar cualquiera que tenga la invitación.',
		},
		geofenceMissing: {
			title: 'No hay zona de votación',
			message: 'Se puede votar desde cualquier lugar.',
		},
	},
	close: {
		label: 'Cerrar votación',
		shortLabel: 'Cerrar',
		question: '¿Cerrar esta votación?',
		message:
			'Ya no se podrá votar en «{{title}}». Los votos que estén en camino contarán si llegan antes de que publiques el resultado.',
	},
	publish: {
		label: 'Publicar resultado',
		shortLabel: 'Publicar',
		anyway: 'Publicar igualmente',
		question: '¿Publicar el resultado?',
		message:
			'Todos los teléfonos mostrarán el resultado de «{{title}}». Los votos que lleguen después no se contarán.',
		openedByOther: {
			title: 'La abrió otro administrador',
			message:
				'Su teléfono puede tener más votos. Si también publica, su resultado sustituirá al tuyo.',
		},
	},
};
