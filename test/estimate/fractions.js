// Exact arithmetic on {numerator, denominator} pairs of BigInts. An operand may also be a Number.

// Every generated input is a multiple of 1/16 in, 0.01 ft or 0.0001%, and so of this fraction.
const INPUT_DENOMINATOR = 120_000;
// π and square roots are carried to 30 decimals.
const IRRATIONAL_DENOMINATOR = 10n ** 30n;

const getGcd = (left, right) => (right === 0n ? left : getGcd(right, left % right));

const createFraction = (numerator, denominator) => {
  const gcd = getGcd(numerator < 0n ? -numerator : numerator, denominator);
  return {numerator: numerator / gcd, denominator: denominator / gcd};
};

const toFraction = value => {
  if (typeof value !== 'number') {
    return value;
  }
  return Number.isInteger(value)
    ? createFraction(BigInt(value), 1n)
    : createFraction(BigInt(Math.round(value * INPUT_DENOMINATOR)), BigInt(INPUT_DENOMINATOR));
};

export const PI = createFraction(3141592653589793238462643383280n, IRRATIONAL_DENOMINATOR);

export const add = (...terms) =>
  terms
    .map(toFraction)
    .reduce(
      (sum, term) =>
        createFraction(
          sum.numerator * term.denominator + term.numerator * sum.denominator,
          sum.denominator * term.denominator,
        ),
      toFraction(0),
    );

export const multiply = (...factors) =>
  factors
    .map(toFraction)
    .reduce((product, factor) =>
      createFraction(
        product.numerator * factor.numerator,
        product.denominator * factor.denominator,
      ),
    );

export const subtract = (minuend, subtrahend) => add(minuend, multiply(subtrahend, -1));

export const divide = (dividend, divisor) => {
  const {numerator, denominator} = toFraction(divisor);
  return multiply(dividend, createFraction(denominator, numerator));
};

/** Uses Newton's method on integers. */
export const sqrt = value => {
  const {numerator, denominator} = toFraction(value);
  const square = numerator * denominator * IRRATIONAL_DENOMINATOR ** 2n;
  let root = square;
  while (root * root > square) {
    root = (root + square / root) / 2n;
  }
  return createFraction(root, denominator * IRRATIONAL_DENOMINATOR);
};

// The rest take a non-negative value and return a Number.
export const floor = value => {
  const {numerator, denominator} = toFraction(value);
  return Number(numerator / denominator);
};

export const ceil = value => {
  const {numerator, denominator} = toFraction(value);
  return Number((numerator + denominator - 1n) / denominator);
};

export const round = value => floor(add(value, 0.5));

export const toNumber = value => {
  const {numerator, denominator} = toFraction(value);
  return (
    Number((numerator * IRRATIONAL_DENOMINATOR) / denominator) / Number(IRRATIONAL_DENOMINATOR)
  );
};
