import type { Translation } from '../../Translation';
import type { credentials as english } from '../en/credentials';

export const credentials: Translation<typeof english> = {
	title: 'Pases de votante',
	empty: {
		title: 'Un pase, un voto',
		message:
			'Sin pases, vota cualquiera que tenga la invitación. Con ellos, los invitados solo pueden mirar y chatear.',
	},
	validCount_one: '{{count, number}} pase válido',
	validCount_other: '{{count, number}} pases válidos',
	voidedCount_one:
		'{{count, number}} anulado. Las votaciones nuevas piden pase, salvo que lo desactives.',
	voidedCount_other:
		'{{count, number}} anulados. Las votaciones nuevas piden pase, salvo que lo desactives.',
	count: 'Número de pases',
	additionalCount: 'Número de pases nuevos',
	countPlaceholder: 'Hasta {{limit}} por lote',
	countError: 'Escribe en cifras un número del 1 al {{limit}}.',
	create: 'Crear pases',
	creating: 'Creando los pases',
	steps: {
		heading: 'Cómo funcionan',
		print: 'Imprime el PDF una vez, a una cara. Recorta, dobla y mezcla los pases.',
		distribute: 'Cada votante saca uno en la entrada.',
		scan: 'Al escanearlo, su teléfono se une al grupo y puede votar.',
		void: 'Anula los sobrantes antes de la primera votación.',
	},
	share: 'Compartir PDF',
	unrecorded: {
		title_one: '{{count, number}} pase listo para imprimir',
		title_other: '{{count, number}} pases listos para imprimir',
		message: 'Al tocar Compartir PDF, los pases se añaden al grupo.',
		exit: {
			title: '¿Descartar estos pases?',
			message: 'No se han compartido, y este teléfono no guarda copia.',
			confirmLabel: 'Descartar pases',
		},
	},
	unshared: {
		title_one: '{{count, number}} pase añadido, pero sin compartir',
		title_other: '{{count, number}} pases añadidos, pero sin compartir',
		message: 'Comparte el PDF antes de salir. Este teléfono no guarda copia.',
		exit: {
			title: '¿Salir sin el PDF?',
			message: 'Estos pases seguirán en el total, y sin el PDF no podrás repartirlos ni anularlos.',
			confirmLabel: 'Salir',
		},
	},
	shared: {
		title_one: '{{count, number}} pase añadido',
		title_other: '{{count, number}} pases añadidos',
		message: 'Revisa la impresión antes de tocar Listo.',
		shareAgain: 'Volver a compartir el PDF',
		exit: {
			title: '¿Has impreso o guardado el PDF?',
			message: 'Este teléfono no guarda copia, así que no podrás compartirlo más tarde.',
			confirmLabel: 'Sí, lo tengo',
			cancelLabel: 'Todavía no',
		},
	},
	void: {
		start: 'Anular pases sobrantes',
		title: 'Anular pases',
		instruction: 'Apunta a cada pase sobrante',
		paste: 'Pegar enlace del pase',
		success_one: '{{count, number}} pase anulado',
		success_other: '{{count, number}} pases anulados',
		effect: 'Se aplica a las votaciones que se abran desde ahora.',
	},
	slip: {
		title: 'Pase de votante',
		instructions: 'Abre Hallvote y toca «Escanear y unirse».',
		notice: 'No enseñes este pase. Quien lo escanee podrá votar en tu lugar.',
		sheetInstructions:
			'Imprime a una sola cara. Corta por las líneas continuas. Dobla por la discontinua con el código hacia dentro y mezcla los pases.',
	},
};
