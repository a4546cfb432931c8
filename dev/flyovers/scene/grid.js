import { clamp, lerp } from './math.js';

const FIELD_SIZE = { columnCount: 768, rowCount: 1280 };
const BISECTION_STEPS = 24;

/** Inverts `toYards`, an increasing function on [0, 1], with a lookup table of one entry a yard. */
function invertAxis(toYards) {
  const minYards = toYards(0);
  const table = Float32Array.from({ length: Math.ceil(toYards(1) - minYards) + 2 }, (_, index) => {
    let [low, high] = [0, 1];
    for (let step = 0; step < BISECTION_STEPS; step += 1) {
      const middle = (low + high) / 2;
      if (toYards(middle) < minYards + index) low = middle;
      else high = middle;
    }
    return low;
  });
  return (yards) => {
    const offset = clamp(yards - minYards, 0, table.length - 2);
    const index = Math.floor(offset);
    return lerp(table[index], table[index + 1], offset - index);
  };
}

/**
 * Maps texture coordinates (u, v) to yards (x, y) and back. The linear terms cover the hole
 * evenly, and the high powers stretch the outer cells to the horizon.
 */
export function createGrid(holeLength) {
  const toX = (u) => 190 * (2 * u - 1) + 3200 * (2 * u - 1) ** 7;
  const toY = (v) => -50 + (holeLength + 150) * 1.45 * v + 4500 * v ** 16;
  return { toX, toY, toU: invertAxis(toX), toV: invertAxis(toY) };
}

/** A scalar function of position, computed once for each grid node and then interpolated. */
export class Field {
  constructor(grid, computeValue, { columnCount, rowCount } = FIELD_SIZE) {
    this.grid = grid;
    this.columnCount = columnCount;
    this.rowCount = rowCount;
    this.values = new Float32Array(columnCount * rowCount);
    const xs = Array.from({ length: columnCount }, (_, column) =>
      grid.toX(column / (columnCount - 1)),
    );
    for (let row = 0; row < rowCount; row += 1) {
      const v = row / (rowCount - 1);
      const y = grid.toY(v);
      for (let column = 0; column < columnCount; column += 1) {
        const u = column / (columnCount - 1);
        this.values[row * columnCount + column] = computeValue(xs[column], y, u, v);
      }
    }
  }

  sampleUv(u, v) {
    const { values, columnCount, rowCount } = this;
    const column = Math.min(u, 0.99999) * (columnCount - 1);
    const row = Math.min(v, 0.99999) * (rowCount - 1);
    const columnFraction = column - Math.floor(column);
    const index = Math.floor(row) * columnCount + Math.floor(column);
    return lerp(
      lerp(values[index], values[index + 1], columnFraction),
      lerp(values[index + columnCount], values[index + columnCount + 1], columnFraction),
      row - Math.floor(row),
    );
  }

  sampleYards(x, y) {
    return this.sampleUv(this.grid.toU(x), this.grid.toV(y));
  }
}
