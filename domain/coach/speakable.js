// Rewrites the formatters' figures as people say them: "5:35 /km" is not "five colon thirty-five".

const UNIT_NAMES = {
  'ml/kg/min': 'vo2max',
  'km/h': 'kmPerHour',
  '/min': 'perMinute',
  'fl oz': 'flOz',
  '°C': 'celsius',
  '°F': 'fahrenheit',
  ppm: 'spm',
};
const OWN_NAMES = 'mph km mi m ft kg lb cm ml min h s ms bpm rpm spm W kcal'.split(' ');
const SYMBOLS = [...Object.keys(UNIT_NAMES), ...OWN_NAMES].join('|');

const MEASURE = new RegExp(`(\\d+(?:[.,]\\d+)*) (${SYMBOLS})(?![\\wÀ-ÿ])`, 'g');
const STOPWATCH = /\b(?:(\d+):)?(\d+):(\d\d)\b(?: \/(km|mi)\b)?/g;

/** `t` is the text function of the language that `text` is in. */
export function speakable(text, t) {
  const measure = (value, unit) =>
    t(`spoken.units.${unit}`, { value, count: value === '1' ? 1 : 2 });

  function stopwatch(_, h, min, s, per) {
    const parts = Object.entries({ h, min, s })
      .filter(([, value]) => Number(value))
      .map(([unit, value]) => measure(String(Number(value)), unit));
    const last = parts.pop() ?? measure('0', 's');
    const time = parts.length ? t('spoken.and', { first: parts.join(', '), last }) : last;
    return per ? t(`spoken.per.${per}`, { time }) : time;
  }

  return text
    .replace(/(\d+)\/(\d+) mmHg/g, (_, high, low) => t('spoken.pressure', { high, low }))
    .replace(/(\d+)–(\d+)/g, (_, from, to) => t('spoken.range', { from, to }))
    .replace(MEASURE, (_, value, symbol) =>
      measure(value.replace(/[.,]00?$/, ''), UNIT_NAMES[symbol] ?? symbol),
    )
    .replace(STOPWATCH, stopwatch)
    .replace(/\bZ([1-5])\b/g, (_, zone) => t('zones.long', { zone }))
    .replace(/ · /g, ', ')
    .replace(/^[•*-] /gm, '');
}
