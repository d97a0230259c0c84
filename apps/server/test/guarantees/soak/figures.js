/** Counts and timings, printed at the end. */
export function createFigures() {
  const counts = new Map();
  const timings = new Map();

  function summaryOf(times) {
    const sorted = times.toSorted((a, b) => a - b).map(Math.round);
    return `${sorted.length} (median ${sorted[sorted.length >> 1]} ms, slowest ${sorted.at(-1)} ms)`;
  }

  return {
    count: (name, by = 1) => void counts.set(name, (counts.get(name) ?? 0) + by),
    time(name, ms) {
      if (!timings.has(name)) timings.set(name, []);
      timings.get(name).push(ms);
    },
    lines: () => [
      ...[...counts].map(([name, count]) => `${name}: ${count}`),
      ...[...timings].map(([name, times]) => `${name}: ${summaryOf(times)}`),
    ],
  };
}
