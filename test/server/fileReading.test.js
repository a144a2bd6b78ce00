// Files as their makers really write them.
import { FitBaseType, FitEncoder } from 'fit-file-parser';

import { fitFile, outingAt } from '../../dev/samples/fitFile.js';
import { readWorkoutFile } from '../../server/files/read.js';
import { serverForTests } from '../support/serverForTests.js';
import { gpxFile, importFile, tcxFile } from '../support/workoutFiles.js';

const server = serverForTests();

const START = '2027-01-02T10:00:00.000Z';
const [walk, run, ride] = ['walk', 'run', 'cycle'].map((sport) =>
  outingAt(START, { sport, durationS: 600 }),
);
const OUTINGS = { walk, run, ride, drive: outingAt(START, { speedMps: 25, durationS: 600 }) };
const long = outingAt(START, { durationS: 3000 });

const fitOf = (outing, options) => fitFile([outing], options);
const copyIn = async (content) => (await readWorkoutFile(Buffer.from(content)))[0];
const expectNear = (value, wanted) => expect(Math.abs(value / wanted - 1)).toBeLessThan(0.015);
const changed = (outing, change) => ({
  ...outing,
  samples: outing.samples.map((sample) => ({ ...sample, ...change(sample) })),
});

async function imported(content) {
  const { body } = await importFile(await server.newAthlete(), content);
  expect(body).toMatchObject({ workouts: [{ source: 'file' }] });
  return body.workouts[0];
}

describe('a summary', () => {
  const withTotals = (outing) =>
    gpxFile(outing).replace(
      '<trkseg>',
      `<extensions><TrackStatsExtension><Distance>${outing.distanceM}</Distance>
      <TimerTime>${outing.timerS}</TimerTime></TrackStatsExtension></extensions><trkseg>`,
    );
  const FORMATS = Object.entries({ FIT: fitOf, TCX: tcxFile, GPX: withTotals });
  const fourFifths = { endS: 2400, timerS: 2400, distanceM: Math.round(0.8 * long.distanceM) };

  test.each(FORMATS)('that ends before its %s samples is not believed', async (_, write) => {
    const workout = await imported(write({ ...long, ...fourFifths }));
    expect(workout.durationS).toBe(3000);
    expectNear(workout.distanceM, long.distanceM);
  });

  test('that misses only the last minutes of an unbroken run is not believed', async () => {
    const workout = await imported(tcxFile({ ...long, timerS: 2750, distanceM: 8250 }));
    expect(workout.durationS).toBe(3000);
  });

  test.each(FORMATS.slice(0, 2))('is outrun by heart rate alone in %s', async (_, write) => {
    const workout = await imported(write({ ...long, ...fourFifths, samples: long.heartRate }));
    expect(workout).toMatchObject({ durationS: 3000, distanceM: fourFifths.distanceM });
  });

  test.each(FORMATS)(
    'whose distance falls short of its %s track is not believed',
    async (_, write) => {
      const workout = await imported(write({ ...long, distanceM: fourFifths.distanceM }));
      expectNear(workout.distanceM, long.distanceM);
    },
  );

  test.each(FORMATS)(
    'whose timer stopped while the athlete stood is believed in %s',
    async (_, write) => {
      const standing = changed(long, ({ t }) => t > 2400 && { ...long.points[2400], t });
      const workout = await imported(write({ ...standing, ...fourFifths, endS: 3000 }));
      expect(workout).toMatchObject({ durationS: 2400, distanceM: fourFifths.distanceM });
    },
  );

  test.each([6200, 4600])(
    'of a treadmill calibrated from 5.4 km to %i m scales its splits',
    async (distanceM) => {
      const belt = outingAt(START, { durationS: 1800 });
      const samples = belt.heartRate.map((sample) => ({ ...sample, distance: 3 * sample.t }));
      const workout = await imported(fitOf({ ...belt, samples, distanceM, subSport: 'treadmill' }));
      expect(workout).toMatchObject({ distanceM, isIndoor: true });
      expectNear(workout.splits.metric[0].durationS, (1800 * 1000) / distanceM);
      expectNear(workout.series.speed.values[10], distanceM / 1800);
    },
  );
});

describe('a gap in a track with no timer', () => {
  const half = outingAt(START, { durationS: 1800 });

  test('is a pause when it ends on the spot', async () => {
    const waited = changed(half, ({ t }) => ({ t: t + 300 * ((t > 600) + (t > 1200)) }));
    expectNear((await imported(gpxFile(waited))).durationS, 1800);
  });

  test('is a tunnel when the athlete crossed it', async () => {
    const samples = half.samples.filter(({ t }) => t < 600 || t > 900);
    expect((await imported(gpxFile({ ...half, samples }))).durationS).toBe(1800);
  });
});

describe('the sport', () => {
  test.each([
    ['Laufen', 'walk', 'run'],
    ['correr', 'walk', 'run'],
    ['TrailRun', 'walk', 'run'],
    ['Course à pied', 'walk', 'run'],
    ['bicicleta', 'run', 'cycle'],
    ['Wandern', 'run', 'walk'],
    ['treadmill', 'walk', 'walk'],
    ['unknown', 'walk', 'walk'],
    ['unknown', 'run', 'run'],
    ['unknown', 'drive', 'other'],
    ['horseback ride', 'ride', 'other'],
    ...[
      'EMountainBikeRide',
      'E-Bike',
      'e bike',
      'eMTB',
      'Pedelec',
      'VAE',
      'electric_bike',
      'Bicicleta elétrica',
      'Elektrofahrrad',
    ].map((type) => [type, 'ride', 'other']),
  ])('of type %s, at the speed of a %s, is %s', async (type, speed, sport) => {
    expect(await copyIn(gpxFile(OUTINGS[speed], { type }))).toMatchObject({ sport });
  });

  test.each([
    ['Skiing', 'ride', 'other'],
    ['Tracker-Running-2027-01-02', 'walk', 'run'],
    ['Run on the bike path', 'run', 'run'],
    ['Bull Run hike', 'walk', 'walk'],
    ['Coffee run', 'ride', 'cycle'],
    ['Brunswick', 'walk', 'walk'],
    ['E-bike to work', 'ride', 'other'],
    ['Corrida e bike', 'ride', 'cycle'],
  ])(
    'with no type and the title "%s", at the speed of a %s, is %s',
    async (title, speed, sport) => {
      expect(await copyIn(gpxFile(OUTINGS[speed], { title }))).toMatchObject({ sport });
    },
  );

  test('of a walk that ends on a bus is still a walk', async () => {
    const bus = ride.samples.slice(1, 120).map((sample) => ({ ...sample, t: sample.t + 600 }));
    const samples = [...walk.samples, ...bus];
    expect(await copyIn(gpxFile({ ...walk, samples }))).toMatchObject({ sport: 'walk' });
  });

  test('of a walk in TCX, which can only say Other, is a walk', async () => {
    expect(await imported(tcxFile(walk).replace('Running', 'Other'))).toMatchObject({
      sport: 'walk',
    });
  });

  test.each([
    ['generic', 'generic', { sport: 'run', isSportGuessed: true }],
    ['soccer', 'generic', { sport: 'other' }],
    ['mountaineering', 'generic', { sport: 'other' }],
    ['walk', 'treadmill', { sport: 'walk', isIndoor: true, isVirtual: false }],
    ['cycle', 'road', { sport: 'cycle', isIndoor: false, isVirtual: false }],
    ['cycle', 'virtual_activity', { sport: 'cycle', isIndoor: true, isVirtual: true }],
    ['cycle', 'e_bike_mountain', { sport: 'other' }],
    ['fitness_equipment', 'indoor_cycling', { sport: 'cycle', isIndoor: true }],
  ])('of a FIT file that says %s, %s is %j', async (sport, subSport, wanted) => {
    expect(await copyIn(fitOf({ ...run, sport, subSport }))).toMatchObject(wanted);
  });

  test('of a trainer app is virtual, whatever the file calls it', async () => {
    expect(await imported(fitOf(ride, { maker: 'zwift' }))).toMatchObject({
      sport: 'cycle',
      isVirtual: true,
    });
  });
});

describe('sensors', () => {
  test('a TCX lap’s bare heart rate is its average', async () => {
    const file = tcxFile(outingAt(START, { bpm: null }));
    const workout = await imported(
      file.replace('<Track>', '<HeartRateBpm>166</HeartRateBpm><Track>'),
    );
    expect(workout.avgHr).toBe(166);
  });

  test.each([
    '<bpm>$1</bpm>',
    '<x:HeartRate>$1</x:HeartRate>',
    '<heart_rate>$1</heart_rate>',
    '<pulse value="$1"/>',
    '<HeartRateBpm><Value>$1</Value></HeartRateBpm>',
  ])('a GPX point’s %s is its heart rate', async (element) => {
    const own = await copyIn(gpxFile(run).replace(/<ns3:hr>(\d+)<\/ns3:hr>/g, element));
    expect(own.heartRate).toEqual(run.heartRate);
  });

  test('the power that a foot pod’s app adds to a FIT file is read', async () => {
    const field = (number, type, size, value) => ({
      number,
      baseType: FitBaseType[type],
      size,
      value,
    });
    const description = [
      field(0, 'Uint8', 1, 0),
      field(1, 'Uint8', 1, 0),
      field(2, 'Uint8', 1, FitBaseType.Uint16),
    ];
    const encoder = new FitEncoder();
    encoder.writeMessage(207, [field(3, 'Uint8', 1, 0)]);
    encoder.writeMessage(206, [...description, field(3, 'String', 6, FitEncoder.string('Power'))]);
    // The encoder writes no such fields. This defines records of a time and that one field.
    const definition = Buffer.from([0x61, 0, 0, 20, 0, 1, 253, 4, FitBaseType.Uint32, 1, 0, 2, 0]);
    const records = run.samples.map(({ t }) => {
      const record = Buffer.from([1, 0, 0, 0, 0, 250, 0]);
      record.writeUInt32LE(FitEncoder.toFitTimestamp(run.at(t)), 1);
      return record;
    });
    const file = Buffer.concat([encoder.close().subarray(0, -2), definition, ...records]);
    expect((await imported(file)).avgPowerW).toBe(250);
  });
});

describe('laps', () => {
  const lapsOf = (...changes) =>
    changes.map((change, index) => ({ from: 200 * index, to: 200 * (index + 1), ...change }));
  const tcxWith = (...laps) =>
    tcxFile(run).replace(/<Lap [^]*?(<Track>[^]*<\/Track>)\s*<\/Lap>/, (_, track) =>
      lapsOf(...laps)
        .map(
          ({ from, distanceM = 620, trigger = 'Manual', intensity = 'Active' }, index) => `
          <Lap StartTime="${run.at(from).toISOString()}">
            <TotalTimeSeconds>200</TotalTimeSeconds><DistanceMeters>${distanceM}</DistanceMeters>
            <Intensity>${intensity}</Intensity><TriggerMethod>${trigger}</TriggerMethod>
            ${index === 0 ? track : ''}
          </Lap>`,
        )
        .join(''),
    );
  const fitWith = (...laps) => fitOf({ ...run, laps: lapsOf(...laps) });

  test.each([
    [
      'pressed in FIT',
      fitWith({ trigger: 'manual' }, { trigger: 'manual' }, { trigger: 'end' }),
      false,
    ],
    [
      'cut by distance in FIT',
      fitWith({ trigger: 'distance' }, { trigger: 'distance' }, { trigger: 'end' }),
      true,
    ],
    [
      'of a FIT workout’s steps',
      fitWith({ trigger: 'time', step: 0 }, { trigger: 'time', step: 1 }, {}),
      false,
    ],
    ['whose last was never written', fitWith({}, {}), false],
    ['pressed in TCX', tcxWith({}, {}, {}), false],
    ['cut by time in TCX', tcxWith({ trigger: 'Time' }, { trigger: 'Time' }, {}), true],
    ['called manual at each 500 m', tcxWith({ distanceM: 500 }, { distanceM: 500 }, {}), true],
    [
      'with a rest',
      tcxWith({ trigger: 'Time' }, { trigger: 'Time', intensity: 'Resting' }, {}),
      false,
    ],
    ['that all state one start', tcxWith({}, { from: 0 }, { from: 0 }), false],
  ])('%s', async (_, file, isAutomatic) => {
    const { laps } = await imported(file);
    expect(laps).toMatchObject(
      [0, 200, 400].map((fromS) => ({ fromS, durationS: 200, isAutomatic })),
    );
  });
});

test.each([
  [gpxFile, '+09:00'],
  [gpxFile, '+0900'],
  [tcxFile, '+09'],
])('%p keeps the day of the offset %s that its times state', async (write, offset) => {
  const inTokyo = write(run).replace(/01-02T10(:[\d:.]+)Z/g, `01-03T07$1${offset}`);
  expect(await imported(inTokyo)).toMatchObject({
    startAt: '2027-01-02T22:00:00.000Z',
    date: '2027-01-03',
  });
});

test('a file by a maker who only mentions Strava is imported', async () => {
  const creator = 'Example Tools for Strava';
  expect(await imported(gpxFile(run, { creator }))).toMatchObject({ origin: creator });
});
