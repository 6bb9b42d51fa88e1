// LU factorisation by rows, with a drop tolerance. Most weights are negligible,
// because their points are distant or hidden by a fold, and skipping them saves
// most of the n³ / 3 operations. Each kernel peaks at its own point, and damping
// raises the diagonal where points are close, so no pivoting is needed.

/**
 * An entry under this share of its row's sum is moved to the diagonal. That
 * changes a point's colour by under 0.1 levels in all, and a flat colour not at all.
 */
const DROP_TOLERANCE = 1e-5;

/** The weight of every kernel at one point. */
export interface WeightRow {
  weights: number[];
  weightSum: number;
}

export interface SparseRow {
  columns: number[];
  values: number[];
}

/** One row of both factors, without the unit diagonal of the lower one. */
export interface FactorRow {
  lower: SparseRow;
  diagonal: number;
  upper: SparseRow;
  weightSum: number;
}

/** Returns the row that follows `factorRows`. Overwrites `weights`. */
function factorizeRow(
  { weights, weightSum }: WeightRow,
  factorRows: FactorRow[],
): FactorRow {
  'worklet';
  const rowIndex = factorRows.length;
  const columnCount = weights.length;
  const minSquaredValue = (DROP_TOLERANCE * weightSum) ** 2;
  const lower: SparseRow = { columns: [], values: [] };
  const upper: SparseRow = { columns: [], values: [] };
  let diagonal = 0;
  for (let column = 0; column < columnCount; column++) {
    const value = weights[column] as number;
    if (value * value < minSquaredValue || column === rowIndex) {
      diagonal += value;
    } else if (column > rowIndex) {
      upper.columns.push(column);
      upper.values.push(value);
    } else {
      const pivotRow = factorRows[column] as FactorRow;
      const factor = value / pivotRow.diagonal;
      lower.columns.push(column);
      lower.values.push(factor);
      const { columns, values } = pivotRow.upper;
      for (let index = columns.length - 1; index >= 0; index--) {
        (weights[columns[index] as number] as number) -=
          factor * (values[index] as number);
      }
    }
  }
  return { lower, diagonal, upper, weightSum };
}

/** Overwrites the weights of `rows`. */
export function factorizeWeights(rows: WeightRow[]): FactorRow[] {
  'worklet';
  const factorRows: FactorRow[] = [];
  rows.forEach(row => factorRows.push(factorizeRow(row, factorRows)));
  return factorRows;
}
