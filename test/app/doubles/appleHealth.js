// The native side of @kingstinct/react-native-healthkit, with the shapes that its Swift source gives.
import { deviceInstant, deviceWallClock } from '@passada/domain/calendar';
import { mean, sum } from '@passada/domain/numbers';

const WORKOUT = 'HKWorkoutTypeIdentifier';

/** What the phone holds, which a test sets up and looks at. */
export const phone = {
  reset: () =>
    Object.assign(phone, {
      hasHealth: true,
      isLocked: false,
      unavailable: [],
      refused: [],
      request: { toRead: [] },
      log: [],
      wakingTypes: [],
      observers: new Map(),
    }),

  write(type, { id = `id-${phone.log.length}`, origin = 'com.watch', start, end, ...fields }) {
    const sample = {
      uuid: id,
      startDate: new Date(start),
      endDate: new Date(end ?? start),
      sourceRevision: { source: { name: 'Watch', bundleIdentifier: origin } },
      metadata: {},
      ...fields,
    };
    phone.log.push({ type, sample });
  },

  erase(id) {
    const entry = phone.log.find(({ sample }) => sample?.uuid === id);
    entry.sample = null;
    phone.log.push({ type: entry.type, deleted: { uuid: id } });
  },
};
phone.reset();

const isWithin = (sample, { date: { startDate, endDate = Infinity }, workout }) =>
  sample.endDate >= startDate &&
  sample.startDate < endDate &&
  (!workout || sample.workoutId === workout.uuid);

function entriesOf(type, { filter, unit, anchor = '0' }) {
  if (!type.includes('Correlation') && !phone.request.toRead.includes(type)) {
    throw new Error('Error Domain=com.apple.healthkit Code=5');
  }
  if (phone.isLocked) throw new Error('Error Domain=com.apple.healthkit Code=6');
  if (phone.refused.includes(type)) return [];
  const entries = phone.log
    .slice(Number(anchor))
    .filter((entry) => entry.type === type)
    .filter(({ sample, deleted }) => deleted || (sample && isWithin(sample, filter)));
  if (entries.some(({ sample }) => sample && sample.unit !== unit)) {
    throw new Error(`${type} was asked for in ${unit}`);
  }
  return entries;
}

const samplesOf = (type, options) => entriesOf(type, options).flatMap(({ sample }) => sample ?? []);

function anchored(list, type, options) {
  const page = entriesOf(type, options).slice(0, options.limit);
  const isFull = page.length === options.limit;
  return {
    [list]: page.flatMap(({ sample }) => sample ?? []),
    deletedSamples: page.flatMap(({ deleted }) => deleted ?? []),
    newAnchor: String(isFull ? phone.log.indexOf(page.at(-1)) + 1 : phone.log.length),
  };
}

function statisticsBySource(samples, [statistic], startOf = () => null) {
  const keyOf = (sample) => JSON.stringify([sample.sourceRevision, startOf(sample)]);
  return [...new Set(samples.map(keyOf))].map((key) => {
    const group = samples.filter((sample) => keyOf(sample) === key);
    const values = group.map(({ quantity }) => quantity);
    const [{ unit, sourceRevision }] = group;
    return {
      source: sourceRevision.source,
      startDate: startOf(group[0]),
      ...(statistic === 'cumulativeSum' && { sumQuantity: { unit, quantity: sum(values) } }),
      ...(statistic === 'discreteAverage' && { averageQuantity: { unit, quantity: mean(values) } }),
    };
  });
}

const midnightBefore = ({ startDate }) => deviceInstant(deviceWallClock(startDate).date);

const methods = {
  isHealthDataAvailable: () => phone.hasHealth,
  isProtectedDataAvailable: () => !phone.isLocked,
  isObjectTypeAvailable: (type) => !phone.unavailable.includes(type),
  getRequestStatusForAuthorization: async ({ toRead }) =>
    toRead.every((type) => phone.request.toRead.includes(type)) ? 2 : 1,
  async requestAuthorization(request) {
    const isForbidden = (type) => type.includes('Correlation') || phone.unavailable.includes(type);
    if (request.toRead.some(isForbidden)) throw new Error('Authorization is disallowed');
    phone.request = request;
    return true;
  },

  queryQuantitySamples: async (type, options) => samplesOf(type, options).reverse(),
  queryWorkoutSamples: async (options) => samplesOf(WORKOUT, options).reverse(),
  queryQuantitySamplesWithAnchor: async (...query) => anchored('samples', ...query),
  queryCategorySamplesWithAnchor: async (...query) => anchored('samples', ...query),
  queryCorrelationSamplesWithAnchor: async (...query) => anchored('correlations', ...query),
  queryWorkoutSamplesWithAnchor: async (options) => anchored('workouts', WORKOUT, options),
  queryStatisticsForQuantitySeparateBySource: async (type, statistics, options) =>
    statisticsBySource(samplesOf(type, options), statistics),
  queryStatisticsCollectionForQuantitySeparateBySource: async (type, statistics, ...rest) =>
    statisticsBySource(samplesOf(type, rest[2]), statistics, midnightBefore),

  configureBackgroundTypes: async (types) => (phone.wakingTypes = types),
  clearBackgroundTypes: async () => (phone.wakingTypes = []),
  subscribeToObserverQuery: (type, callback) => phone.observers.set(type, callback) && type,
  unsubscribeQuery: (queryId) => phone.observers.delete(queryId),
};

const unexpected = (name) => () => {
  throw new Error(`Passada should not call ${name}`);
};

/** In place of react-native-nitro-modules, so that the library's own JavaScript still runs. */
export const nitro = {
  NitroModules: {
    createHybridObject: () =>
      new Proxy({}, { get: (_, name) => methods[name] ?? unexpected(name) }),
  },
};
