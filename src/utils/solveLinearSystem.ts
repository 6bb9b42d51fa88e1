export function getDotProduct(
  first: number[],
  second: number[],
  startIndex: number,
  endIndex: number,
): number {
  'worklet';
  let sum = 0;
  for (let index = startIndex; index < endIndex; index++) {
    sum += (first[index] as number) * (second[index] as number);
  }
  return sum;
}

/** Moves the row with the largest value in `column`, of those not yet eliminated, to the diagonal. */
function selectPivotRow(rows: number[][], column: number): number[] {
  'worklet';
  let pivotRow = rows[column] as number[];
  for (let rowIndex = column + 1; rowIndex < rows.length; rowIndex++) {
    const row = rows[rowIndex] as number[];
    if (
      Math.abs(row[column] as number) > Math.abs(pivotRow[column] as number)
    ) {
      rows[rowIndex] = pivotRow;
      pivotRow = row;
    }
  }
  rows[column] = pivotRow;
  return pivotRow;
}

/** Solves a square system by Gaussian elimination. Overwrites `rows`, which end with the right-hand side. */
export function solveLinearSystem(rows: number[][]): number[] {
  'worklet';
  const size = rows.length;
  for (let column = 0; column < size; column++) {
    const pivotRow = selectPivotRow(rows, column);
    for (let rowIndex = column + 1; rowIndex < size; rowIndex++) {
      const row = rows[rowIndex] as number[];
      const factor = (row[column] as number) / (pivotRow[column] as number);
      for (let index = column + 1; index <= size; index++) {
        (row[index] as number) -= factor * (pivotRow[index] as number);
      }
    }
  }
  const solution = new Array<number>(size).fill(0);
  for (let index = size - 1; index >= 0; index--) {
    const row = rows[index] as number[];
    const knownSum = getDotProduct(row, solution, index + 1, size);
    solution[index] =
      ((row[size] as number) - knownSum) / (row[index] as number);
  }
  return solution;
}
