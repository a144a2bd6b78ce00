// A measure's mean over any span of a recording. A look-up stays quick however long that gets.

export function createMeans() {
  const tallies = [{ activeS: -Infinity, seconds: 0, total: 0 }];

  function tallyAt(activeS) {
    let [low, high] = [0, tallies.length - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (tallies[middle].activeS <= activeS) low = middle;
      else high = middle - 1;
    }
    return tallies[low];
  }

  return {
    /** Takes, in time order, a `value` that held for `seconds` at `activeS` of exercise. */
    add(value, activeS, seconds = 1) {
      const last = tallies.at(-1);
      tallies.push({
        activeS,
        seconds: last.seconds + seconds,
        total: last.total + value * seconds,
      });
    },

    /** `{ value, seconds }`, counting only the seconds that were measured, or null with none. */
    between(fromS, toS) {
      const [first, last] = [tallyAt(fromS), tallyAt(toS)];
      const seconds = last.seconds - first.seconds;
      return seconds > 0 ? { value: (last.total - first.total) / seconds, seconds } : null;
    },
  };
}
