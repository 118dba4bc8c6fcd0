import type { Point } from './radioModel';

const CELLS_PER_ROW = 32_768;
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((row) =>
	[-1, 0, 1].map((column) => row * CELLS_PER_ROW + column),
);

/** One lazily created value for each square cell of the plane. */
export class SpatialGrid<Cell> {
	private readonly cells = new Map<number, Cell>();

	constructor(
		private readonly cellSizeMeters: number,
		private readonly createCell: () => Cell,
	) {}

	getCell(point: Point): Cell {
		return this.getCellByKey(this.getKey(point));
	}

	/** The cell of `point` and the eight around it. */
	listSurroundingCells(point: Point): Cell[] {
		const key = this.getKey(point);
		return NEIGHBOR_OFFSETS.map((offset) => this.getCellByKey(key + offset));
	}

	private getKey({ x, y }: Point): number {
		return (
			Math.floor(y / this.cellSizeMeters) * CELLS_PER_ROW + Math.floor(x / this.cellSizeMeters)
		);
	}

	private getCellByKey(key: number): Cell {
		let cell = this.cells.get(key);
		if (cell === undefined) {
			cell = this.createCell();
			this.cells.set(key, cell);
		}
		return cell;
	}
}
