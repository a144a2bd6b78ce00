// The ways in which a model may write each unit that the formatters use.

/** By the symbol that ends a figure; the first that fits is its unit. */
export const UNIT_SPELLINGS = {
  'ml/kg/min': 'ml/kg/min',
  'km/h': 'km/h|kph|(?:km|kilomet\\w+|quil[oô]metros) (?:per|an|por) (?:hour|hora)',
  mph: 'mph|miles (?:per|an) hour|milhas por hora',
  '/km': '(?:min\\w* ?)?(?:/ ?|per |por )(?:km|kilomet\\w+|quil[oô]metro)',
  '/mi': '(?:min\\w* ?)?(?:/ ?|per |por )(?:mile|milha|mi)',
  bpm: 'bpm|(?:beats?|batimentos?|batidas?)(?: (?:per|a|por) minut[eo])?',
  '/min': '(?:breaths |respira[cç][oõ]es )?(?:/|per |por )min(?:ut[eo])?',
  pm: '[rsp]pm|(?:steps|passos) (?:per|por) minut[eo]',
  kcal: 'kcal|cal|calories?|calorias?',
  mmHg: 'mmhg',
  km: 'kms?|k|kilomet(?:re|er)s?|(?:qu|k)il[oóô]metros?',
  mi: 'mi|miles?|milhas?',
  min: 'mins?|minut[eo]s?',
  ms: 'ms|milliseconds?|milissegundos?',
  kg: 'kgs?|kilo(?:gram)?s?|quilo(?:grama)?s?',
  lb: 'lbs?|pounds?|libras?',
  ml: 'ml|(?:milli)?lit(?:re|er)s?|(?:mili)?litros?',
  oz: '(?:fl )?oz|ounces?',
  ft: 'ft|feet',
  cm: 'cm|cent[ií]met\\w+',
  m: 'm|met(?:re|er|ro)s?',
  h: 'h|hrs?|hours?|horas?',
  W: 'w|watts?',
  '%': '%|per ?cent|por ?cento',
  '°C': '°c?|degrees?|graus?',
  '°F': '°f?|degrees?|graus?',
  s: 'secs?|seconds?|segundos?',
};

export const ANY_UNIT = `(?:${Object.values(UNIT_SPELLINGS).join('|')})(?![\\wà-ÿ])`;

/** What a bare number could be taken to count. */
export const COUNTED =
  '(?:times|vez(?:es)?|days?|dias?|weeks?|semanas?|months?|m[eê]s(?:es)?|years?|anos?|nights?|noites?|steps|passos|' +
  'runs|rides|walks|sessions?|workouts?|reps|laps|treinos?|sess(?:ão|ões|ao|oes)|corridas|tiros|voltas)(?![\\wà-ÿ])';
