import type { Translation } from '../../Translation';
import type { exportSheet as english } from '../en/exportSheet';

export const exportSheet: Translation<typeof english> = {
	title: 'Exportar resultados',
	singlePollTitle: 'Exportar este resultado',
	subtitle: 'Recuentos y lista de votos, sin nombres.',
	format: 'Formato del archivo',
	formats: {
		xlsx: { label: 'Excel', description: 'Recuentos y votos por separado' },
		csv: { label: 'CSV', description: 'Para cualquier hoja de cálculo' },
		json: { label: 'JSON', description: 'Para otros programas' },
		txt: { label: 'Texto sin formato', description: 'Para pegar en el acta' },
	},
	share: 'Compartir archivo',
	preparing: 'Preparando el archivo',
	unpublished: {
		title_one: 'Hay {{count, number}} resultado sin publicar',
		title_other: 'Hay {{count, number}} resultados sin publicar',
		message_one: 'El archivo lo marca como provisional.',
		message_other: 'El archivo los marca como provisionales.',
	},
	empty: {
		title: 'Aún no hay nada que exportar',
		message: 'Abre antes una votación. Los borradores no se exportan.',
	},
	winner: '«{{label}}» obtuvo {{requirement}}',
	minutes: {
		title: 'Resultados de las votaciones',
		exportedAt: 'Exportado',
		creatorFingerprint: 'Clave del creador',
		openedAt: 'Apertura',
		closedAt: 'Cierre',
		publishedAt: 'Resultado publicado',
		provisionalNotice: 'Provisional: este resultado no se ha publicado.',
		writeIn: 'respuesta libre',
		majorityRule: 'Mayoría necesaria',
		outcome: 'Resultado',
	},
};
