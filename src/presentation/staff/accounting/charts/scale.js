const ROUND_STEPS = [1, 2, 5, 10];
const MOST_STEPS = 4;

export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const shareOf = (part, whole) => (whole > 0 ? part / whole : 0);

/** An axis that holds zero and all of `values`. Its ticks are round, and the last is its top. */
export const axisFor = (values) => {
  const [least, most] = [Math.min(0, ...values), Math.max(1, ...values)];
  const rough = Math.max(1, (most - least) / MOST_STEPS);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ROUND_STEPS.find((round) => round * magnitude >= rough);
  const first = Math.ceil(least / step);
  const ticks = Array.from(
    { length: Math.ceil(most / step) - first + 1 },
    (_, n) => (first + n) * step,
  );
  return { least, most: ticks.at(-1), ticks };
};

/** Each value as a `[from, to]` stretch of a pile. Negative ones pile downwards. */
export const piled = (values) =>
  values.map((value, index) => {
    const from = sum(values.slice(0, index).filter((other) => other * value > 0));
    return [from, from + value];
  });
