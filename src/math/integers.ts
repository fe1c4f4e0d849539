export function findGcd(left: number, right: number): number {
  return right === 0 ? Math.abs(left) : findGcd(right, left % right);
}

export function findLcm(left: number, right: number): number {
  return Math.abs((left / findGcd(left, right)) * right);
}

/** The integers from `minimum` to `maximum`, both included. */
export function createRange(
  minimum: number,
  maximum: number,
  step = 1,
): number[] {
  const length = Math.max(0, Math.floor((maximum - minimum) / step) + 1);
  return Array.from({ length }, (_, index) => minimum + index * step);
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function clampNumber(
  value: number,
  minimum: number,
  maximum: number,
): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Unlike `%`, the result is never negative. */
export function wrapNumber(value: number, modulus: number): number {
  return ((value % modulus) + modulus) % modulus;
}

export function listFactors(value: number): number[] {
  return createRange(1, value).filter(factor => value % factor === 0);
}

/** Ascending, with repeats: 12 gives 2, 2, 3. */
export function listPrimeFactors(value: number): number[] {
  const primes: number[] = [];
  let remainder = value;
  for (let prime = 2; remainder > 1; prime++) {
    while (remainder % prime === 0) {
      primes.push(prime);
      remainder /= prime;
    }
  }
  return primes;
}

/** Most significant digit first. */
export function listDigits(value: number): number[] {
  return [...String(Math.abs(value))].map(Number);
}

export function getDigit(value: number, exponent: number): number {
  return Math.floor(value / 10 ** exponent) % 10;
}

export function multiplyNumbers(values: readonly number[]): number {
  return values.reduce((product, value) => product * value, 1);
}
