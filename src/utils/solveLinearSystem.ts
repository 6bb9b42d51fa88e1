// This runs for every frame in an interpreter. LU decomposition by columns keeps
// nearly all of the work in `getDotProduct`, whose loop writes to no array.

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

/** Eliminates the earlier columns from column `columnIndex` of `rows`, and returns a copy of it. */
function reduceColumn(rows: number[][], columnIndex: number): number[] {
  'worklet';
  const column: number[] = [];
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const row = rows[rowIndex] as number[];
    const termCount = rowIndex < columnIndex ? rowIndex : columnIndex;
    const value =
      (row[columnIndex] as number) - getDotProduct(row, column, 0, termCount);
    row[columnIndex] = value;
    column[rowIndex] = value;
  }
  return column;
}

/** Moves the row with the largest remaining value to the diagonal, and divides those below by it. */
function pivotColumn(
  rows: number[][],
  column: number[],
  columnIndex: number,
): void {
  'worklet';
  let pivotIndex = columnIndex;
  let pivot = 0;
  for (let index = columnIndex; index < rows.length; index++) {
    const value = column[index] as number;
    if (value * value > pivot * pivot) {
      pivotIndex = index;
      pivot = value;
    }
  }
  const [pivotRow] = rows.splice(pivotIndex, 1);
  rows.splice(columnIndex, 0, pivotRow as number[]);
  for (let index = columnIndex + 1; index < rows.length; index++) {
    ((rows[index] as number[])[columnIndex] as number) /= pivot;
  }
}

/** Turns a reduced right-hand side into its solution, in place. */
function substituteBackward(rows: number[][], column: number[]): number[] {
  'worklet';
  for (let index = rows.length - 1; index >= 0; index--) {
    const row = rows[index] as number[];
    const knownSum = getDotProduct(row, column, index + 1, rows.length);
    column[index] = ((column[index] ?? 0) - knownSum) / (row[index] ?? 1);
  }
  return column;
}

/**
 * Solves a square system whose rows end with any number of right-hand sides,
 * and returns the solution for each of them. Overwrites `rows`.
 */
export function solveLinearSystem(rows: number[][]): number[][] {
  'worklet';
  const columnCount = rows[0]?.length ?? 0;
  const solutions: number[][] = [];
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    const column = reduceColumn(rows, columnIndex);
    if (columnIndex < rows.length) {
      pivotColumn(rows, column, columnIndex);
    } else {
      solutions.push(substituteBackward(rows, column));
    }
  }
  return solutions;
}
