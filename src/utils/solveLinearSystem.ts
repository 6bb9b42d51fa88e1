// This runs for every frame in an interpreter. LU decomposition by columns keeps
// nearly all of the work in `getDotProduct`, whose loop writes to no array.

function getDotProduct(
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
function pivotColumn(rows: number[][], columnIndex: number): void {
  'worklet';
  const pivotRow = rows
    .slice(columnIndex)
    .reduce((best, row) =>
      Math.abs(row[columnIndex] ?? 0) > Math.abs(best[columnIndex] ?? 0)
        ? row
        : best,
    );
  rows.splice(rows.indexOf(pivotRow), 1);
  rows.splice(columnIndex, 0, pivotRow);
  const pivot = pivotRow[columnIndex] ?? 1;
  rows.slice(columnIndex + 1).forEach(row => {
    row[columnIndex] = (row[columnIndex] ?? 0) / pivot;
  });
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
      pivotColumn(rows, columnIndex);
    } else {
      solutions.push(substituteBackward(rows, column));
    }
  }
  return solutions;
}
