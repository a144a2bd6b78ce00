// react-native-health-connect's native side, with the shapes that its Kotlin source gives.
import { addDays, deviceInstant, deviceWallClock } from '@passada/domain/calendar';
import { mean, sum } from '@passada/domain/numbers';

const CHANGES_PER_PAGE = 100;

export const length = (inMeters) => ({ inMeters, inKilometers: inMeters / 1000 });
export const energy = (inKilocalories) => ({ inKilocalories, inCalories: inKilocalories * 1000 });
const averageOf = (records, valueOf) => mean(records.flatMap((r) => r.samples.map(valueOf))) ?? 0;
const energyOf = (records) => energy(sum(records, (r) => r.energy.inKilocalories));

const AGGREGATES = {
  Steps: (all) => ({ COUNT_TOTAL: sum(all, (r) => r.count) }),
  Distance: (all) => ({ DISTANCE: length(sum(all, (r) => r.distance.inMeters)) }),
  Power: (all) => ({ POWER_AVG: { inWatts: averageOf(all, (s) => s.power.inWatts) } }),
  CyclingPedalingCadence: (all) => ({ RPM_AVG: averageOf(all, (s) => s.revolutionsPerMinute) }),
  StepsCadence: (all) => ({ RATE_AVG: averageOf(all, (s) => s.rate) }),
  ElevationGained: (all) => ({
    ELEVATION_GAINED_TOTAL: length(sum(all, (r) => r.elevation.inMeters)),
  }),
  ActiveCaloriesBurned: (all) => ({ ACTIVE_CALORIES_TOTAL: energyOf(all) }),
  // With no records, Health Connect estimates the body's resting need.
  TotalCaloriesBurned: (all) => ({ ENERGY_TOTAL: all.length ? energyOf(all) : energy(1564) }),
  Nutrition: (all) => ({ ENERGY_TOTAL: energyOf(all) }),
  Hydration: (all) => ({
    VOLUME_TOTAL: { inMilliliters: sum(all, (r) => r.volume.inMilliliters) },
  }),
};

/** What the phone holds, which a test sets up and looks at. */
export const phone = {
  reset: () =>
    Object.assign(phone, {
      sdkStatus: 3,
      isInitialized: false,
      allows: () => true,
      asked: [],
      granted: new Set(),
      failing: [],
      records: new Map(),
      log: [],
      tokenEra: 0,
    }),

  write(recordType, { id = `id-${phone.log.length}`, origin = 'com.watch', ...fields }) {
    phone.records.set(id, { recordType, ...fields, metadata: { id, dataOrigin: origin } });
    phone.log.push({ recordType, id });
  },

  erase(id) {
    phone.log.push({ recordType: phone.records.get(id).recordType, id, isDeletion: true });
    phone.records.delete(id);
  },
};
phone.reset();

function failUnless(condition, code) {
  if (!condition) throw Object.assign(new Error(code), { code });
}

function checkRead(recordType) {
  failUnless(phone.isInitialized, 'CLIENT_NOT_INITIALIZED');
  failUnless(phone.granted.has(recordType), 'PERMISSION_ERROR');
  failUnless(!phone.failing.includes(recordType), 'UNDERLYING_ERROR');
}

const startOf = (record) => Date.parse(record.time ?? record.startTime);

function select({ recordType, timeRangeFilter: { startTime, endTime }, dataOriginFilter }) {
  checkRead(recordType);
  failUnless(!endTime || startTime < endTime, 'ARGUMENT_VALIDATION_ERROR');
  return [...phone.records.values()]
    .filter((record) => record.recordType === recordType)
    .filter((record) => dataOriginFilter?.includes(record.metadata.dataOrigin) ?? true)
    .filter((record) => startOf(record) >= Date.parse(startTime))
    .filter((record) => !endTime || startOf(record) < Date.parse(endTime))
    .sort((a, b) => startOf(a) - startOf(b));
}

function aggregate(request) {
  const records = select(request);
  const dataOrigins = [...new Set(records.map(({ metadata }) => metadata.dataOrigin))];
  return { ...AGGREGATES[request.recordType](records), dataOrigins };
}

async function getGrantedPermissions() {
  failUnless(phone.isInitialized, 'CLIENT_NOT_INITIALIZED');
  return [...phone.granted]
    .filter((recordType) => recordType !== 'ReadHealthDataHistory')
    .map((recordType) => ({ accessType: 'read', recordType }));
}

export const library = {
  ...jest.requireActual('react-native-health-connect/src/constants'),
  getSdkStatus: async () => phone.sdkStatus,
  initialize: async () => (phone.isInitialized = true),
  openHealthConnectSettings: jest.fn(),
  getGrantedPermissions,

  async requestPermission(permissions) {
    phone.asked.push(...permissions);
    const types = permissions.map(({ recordType }) => recordType);
    phone.granted = new Set([...phone.granted, ...types.filter(phone.allows)]);
    return (await getGrantedPermissions()).filter(({ recordType }) => types.includes(recordType));
  },

  async readRecords(recordType, { pageSize = 1000, pageToken = '0', ...filters }) {
    const all = select({ recordType, ...filters });
    const next = Number(pageToken) + pageSize;
    return {
      records: all.slice(Number(pageToken), next),
      pageToken: next < all.length ? String(next) : '',
    };
  },

  async getChanges({ recordTypes: [recordType], changesToken }) {
    checkRead(recordType);
    const log = phone.log.filter((change) => change.recordType === recordType);
    const [era, from] = changesToken ? JSON.parse(changesToken) : [phone.tokenEra, log.length];
    const changes = log.slice(from, from + CHANGES_PER_PAGE);
    return {
      upsertionChanges: changes
        .filter(({ id, isDeletion }) => !isDeletion && phone.records.has(id))
        .map(({ id }) => ({ record: phone.records.get(id) })),
      deletionChanges: changes.filter((c) => c.isDeletion).map(({ id }) => ({ recordId: id })),
      nextChangesToken: JSON.stringify([era, from + changes.length]),
      hasMore: from + changes.length < log.length,
      changesTokenExpired: era !== phone.tokenEra,
    };
  },

  aggregateRecord: async (request) => aggregate(request),

  async aggregateGroupByPeriod({ timeRangeFilter, ...request }) {
    const groups = [];
    let { date } = deviceWallClock(timeRangeFilter.startTime);
    for (; deviceInstant(date) < new Date(timeRangeFilter.endTime); date = addDays(date, 1)) {
      const next = addDays(date, 1);
      const [startTime, endTime] = [date, next].map((day) => deviceInstant(day).toISOString());
      const result = aggregate({ ...request, timeRangeFilter: { startTime, endTime } });
      // On a phone, a group names no origins even when it has a total.
      groups.push({
        result: { ...result, dataOrigins: [] },
        startTime: `${date}T00:00`,
        endTime: `${next}T00:00`,
      });
    }
    return groups;
  },
};
