// LU factorisation by rows, with a drop tolerance. Most weights are small, because
// their points are distant or hidden by a fold, and skipping their products saves
// most of the n³ / 3 operations. Each kernel peaks at its own point, and damping
// raises the diagonal where points are close, so no pivoting is needed.

/**
 * A term under this share of its row's sum is moved to the diagonal. That changes
 * a point's colour by under 0.1 levels in all, and a flat colour not at all.
 */
const DROP_TOLERANCE = 5e-6;

/** The weight of every kernel at one point. */
export interface WeightRow {
  weights: number[];
  weightSum: number;
}

export interface FactorEntry {
  column: number;
  value: number;
}

interface UpperEntry extends FactorEntry {
  squaredValue: number;
}

/** One row of both factors, without the unit diagonal of the lower one. */
export interface FactorRow {
  lower: FactorEntry[];
  diagonal: number;
  /** In descending order of magnitude. */
  upper: UpperEntry[];
  /** The sum of `diagonal` and `upper`. */
  reducedSum: number;
  weightSum: number;
}

/** Returns the row that follows `factorRows`. Overwrites `weights`. */
function factorizeRow(
  { weights, weightSum }: WeightRow,
  factorRows: FactorRow[],
): FactorRow {
  'worklet';
  const rowIndex = factorRows.length;
  const minSquaredTerm = (DROP_TOLERANCE * weightSum) ** 2;
  const lower: FactorEntry[] = [];
  let reducedSum = weightSum;
  for (let column = 0; column < rowIndex; column++) {
    const value = weights[column] as number;
    if (value * value < minSquaredTerm) {
      continue;
    }
    const pivotRow = factorRows[column] as FactorRow;
    const factor = value / pivotRow.diagonal;
    lower.push({ column, value: factor });
    reducedSum -= factor * pivotRow.reducedSum;
    const minSquaredValue = minSquaredTerm / (factor * factor);
    const entries = pivotRow.upper;
    for (let index = 0; index < entries.length; index++) {
      const entry = entries[index] as UpperEntry;
      if (entry.squaredValue < minSquaredValue) {
        break;
      }
      (weights[entry.column] as number) -= factor * entry.value;
    }
  }

  const upper: UpperEntry[] = [];
  let diagonal = reducedSum;
  for (let column = rowIndex + 1; column < weights.length; column++) {
    const value = weights[column] as number;
    const squaredValue = value * value;
    if (squaredValue >= minSquaredTerm) {
      upper.push({ column, value, squaredValue });
      diagonal -= value;
    }
  }
  upper.sort((first, second) => second.squaredValue - first.squaredValue);
  return { lower, diagonal, upper, reducedSum, weightSum };
}

/** Overwrites the weights of `rows`. */
export function factorizeWeights(rows: WeightRow[]): FactorRow[] {
  'worklet';
  const factorRows: FactorRow[] = [];
  rows.forEach(row => factorRows.push(factorizeRow(row, factorRows)));
  return factorRows;
}
