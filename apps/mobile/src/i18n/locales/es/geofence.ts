import type { Translation } from '../../Translation';
import type { geofence as english } from '../en/geofence';

export const geofence: Translation<typeof english> = {
	title: 'Zona de votación',
	shape: 'Forma',
	circle: { label: 'Círculo', hint: 'Toca el mapa para mover el círculo.' },
	radius: {
		label: 'Radio',
		range: 'De {{minimum}} a {{maximum}}',
		decrease: 'Reducir el radio',
		increase: 'Ampliar el radio',
	},
	polygon: {
		label: 'Polígono',
		hint: 'Toca cada esquina, rodeando la zona.',
		pointCount_one: '{{count, number}} esquina',
		pointCount_other: '{{count, number}} esquinas',
		range: 'Una zona tiene de {{minimum}} a {{maximum}} esquinas.',
		selfIntersecting: 'El contorno se cruza. Deshaz una esquina.',
		invalid: 'Estas esquinas no forman una zona.',
		undo: 'Deshacer',
		restart: 'Empezar de nuevo',
	},
	grid: 'Mapa de la zona de votación. Cada cuadro mide {{distance}}.',
	north: 'N',
	zoomIn: 'Acercar',
	zoomOut: 'Alejar',
	locate: 'Centrar en mi ubicación',
	save: 'Guardar zona',
	saved: 'Zona de votación guardada',
	clear: {
		label: 'Quitar',
		question: '¿Quitar la zona de votación?',
		message: 'Se podrá votar desde cualquier lugar, también en las votaciones ya abiertas.',
		confirm: 'Quitar zona',
		cleared: 'Se ha quitado la zona de votación',
	},
	picker: {
		start: 'Elegir en el mapa',
		title: 'Amplía el mapa y toca el lugar',
		message: 'Después podrás ajustar el tamaño y la forma.',
	},
	allowLocation: 'Permitir la ubicación',
	location: {
		locating: { title: 'Buscando tu ubicación', message: 'La zona se dibuja a tu alrededor.' },
		permissionDenied: {
			title: 'Empieza donde estás',
			message:
				'Permite la ubicación para dibujar la zona a tu alrededor. Solo se comparte la zona que guardes.',
		},
		permissionBlocked: {
			title: 'Se necesita la ubicación',
			message: 'Permite la ubicación en Ajustes para dibujar la zona a tu alrededor.',
		},
		servicesDisabled: {
			title: 'La ubicación está desactivada',
			message: 'Activa la ubicación en Ajustes y vuelve a intentarlo.',
		},
		approximateOnly: {
			title: 'Se necesita la ubicación exacta',
			message: 'Permite la ubicación exacta en Ajustes, o la zona podría desviarse kilómetros.',
		},
		noFix: {
			title: 'No se encuentra tu ubicación',
			message: 'Acércate a una ventana o sal al exterior y vuelve a intentarlo.',
		},
	},
};
