export const SEAT_RADIUS = 7;

const RINGS = [
	{ radius: 112, seatCount: 20 },
	{ radius: 132, seatCount: 23 },
	{ radius: 152, seatCount: 27 },
	{ radius: 172, seatCount: 30 },
];

export const CHART_RADIUS: number = Math.max(...RINGS.map(({ radius }) => radius)) + SEAT_RADIUS;

/** The 100 seats of a semicircle around the origin, from left to right. */
export const SEATS: { x: number; y: number }[] = RINGS.flatMap(({ radius, seatCount }) =>
	Array.from({ length: seatCount }, (_, index) => ({
		radius,
		angle: (Math.PI * index) / (seatCount - 1),
	})),
)
	.sort((left, right) => left.angle - right.angle)
	.map(({ radius, angle }) => ({ x: -radius * Math.cos(angle), y: -radius * Math.sin(angle) }));

/**
 * For a poll with no known electorate: the smallest of 1, 2, 5, 10, 20 and so on that leaves a
 * seat empty, so that the chart never suggests that everyone has voted.
 */
export function computeVotersPerSeat(voterCount: number): number {
	for (let magnitude = 1; ; magnitude *= 10) {
		const votersPerSeat = [magnitude, 2 * magnitude, 5 * magnitude].find(
			(candidate) => voterCount < candidate * SEATS.length,
		);
		if (votersPerSeat) return votersPerSeat;
	}
}
