interface Peak {
  at: number;
  value: number;
}

const SAMPLES = 8;
const NARROWINGS = 22;
const GOLDEN = (Math.sqrt(5) - 1) / 2;

/** Golden-section search, for a function with one peak between the ends. */
function climb(valueAt: (x: number) => number, from: number, to: number): Peak {
  let [near, far] = [from, to];
  let at = far + GOLDEN * (near - far);
  let value = valueAt(at);
  for (let step = 0; step < NARROWINGS; step += 1) {
    const trial = near + GOLDEN * (far - near);
    const tried = valueAt(trial);
    if (tried > value) {
      near = at;
      at = trial;
      value = tried;
    } else {
      far = near;
      near = trial;
    }
  }
  return { at, value };
}

/** Where a smooth function with few turns is highest, the ends included. An empty span has the value −Infinity. */
export function highestOf(valueAt: (x: number) => number, from: number, to: number): Peak {
  if (from > to) return { at: to, value: -Infinity };
  const step = (to - from) / SAMPLES;
  const values = Array.from({ length: SAMPLES + 1 }, (_, index) => valueAt(from + index * step));
  let best = { at: to, value: values[SAMPLES] ?? NaN };
  values.forEach((value, index) => {
    const isPeak = value >= (values[index - 1] ?? -Infinity) && value > (values[index + 1] ?? -Infinity);
    if (!isPeak) return;
    const at = from + index * step;
    // Most often it is still rising as it meets an end, and there is no peak inside to look for.
    const isEnd = index % SAMPLES === 0 && valueAt(at + (index === 0 ? step : -step) * 1e-5) <= value;
    if (value > best.value) best = { at, value };
    if (isEnd) return;
    const peak = climb(valueAt, Math.max(from, at - step), Math.min(to, at + step));
    if (peak.value > best.value) best = peak;
  });
  return best;
}
