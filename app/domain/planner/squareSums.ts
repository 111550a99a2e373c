/**
 * A sum of squared linear functions of an index, each restricted to a range of indexes. The fields
 * are difference arrays of the polynomial's coefficients, so adding a range takes constant time.
 */
export interface SquareSums {
  quadratic: number[];
  linear: number[];
  constant: number[];
}

export function createSquareSums(indexCount: number): SquareSums {
  const createZeros = (): number[] => new Array(indexCount + 1).fill(0);
  return { quadratic: createZeros(), linear: createZeros(), constant: createZeros() };
}

/** Adds (startValue + slope × (index − startIndex))² at each index in [startIndex, endIndex). */
export function addSquaredLine(
  { quadratic, linear, constant }: SquareSums,
  startIndex: number,
  endIndex: number,
  startValue: number,
  slope: number,
): void {
  const intercept = startValue - slope * startIndex;
  quadratic[startIndex] += slope * slope;
  quadratic[endIndex] -= slope * slope;
  linear[startIndex] += 2 * slope * intercept;
  linear[endIndex] -= 2 * slope * intercept;
  constant[startIndex] += intercept * intercept;
  constant[endIndex] -= intercept * intercept;
}

/** Returns the sum at each index. */
export function evaluateSquareSums(sums: SquareSums): number[] {
  const values: number[] = [];
  let quadratic = 0;
  let linear = 0;
  let constant = 0;
  for (let index = 0; index < sums.constant.length - 1; index += 1) {
    quadratic += sums.quadratic[index];
    linear += sums.linear[index];
    constant += sums.constant[index];
    values.push(quadratic * index * index + linear * index + constant);
  }
  return values;
}
