export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: readonly number[]): number {
  return sum(values) / values.length;
}

/** The value that `share` of the others lie under: quantile([1, 2, 9], 1) is 9. */
export function quantile(values: readonly number[], share: number): number {
  const sorted = new Float64Array(values).sort();
  return sorted[Math.round(share * (sorted.length - 1))];
}

export function median(values: readonly number[]): number {
  return quantile(values, 0.5);
}

function covariance(xs: readonly number[], ys: readonly number[]): number {
  return mean(xs.map((x, index) => x * ys[index])) - mean(xs) * mean(ys);
}

/** Pearson's, from −1 to 1; 0 when either side is flat. */
export function correlation(xs: readonly number[], ys: readonly number[]) {
  const spread = Math.sqrt(covariance(xs, xs) * covariance(ys, ys));
  return spread > 0 ? covariance(xs, ys) / spread : 0;
}

/** The slope of the straight line that best fits the points. */
export function slope(xs: readonly number[], ys: readonly number[]): number {
  return covariance(xs, ys) / covariance(xs, xs);
}
