// Writes a planned session as a FIT workout. Fields go by their numbers in the FIT profile.
import { FitBaseType, FitEncoder, getFitSportId } from 'fit-file-parser';

const { Enum, Uint16, Uint32, Uint32z } = FitBaseType;
const SIZES = { [Enum]: 1, [Uint16]: 2, [Uint32]: 4, [Uint32z]: 4 };
const NAME_BYTES = 48;

const MESSAGES = { fileId: 0, workout: 26, step: 27 };
const WORKOUT_FILE = 5;
const UNLISTED_MAKER = 255;
const ENDS_ON_TIME = 0;
const OWN_RANGE = 0;

const SPORTS = { run: 'running', walk: 'walking', cycle: 'cycling' };
const ACTIVE = 0;
const INTENSITIES = { recover: 4, walk: 4, warmUp: 2, walkIn: 2, coolDown: 3, walkOut: 3 };

// Below these offsets, a heart rate or power would mean a percentage.
const TARGETS = {
  speed: { type: 0, encode: (mps) => 1000 * mps },
  heartRate: { type: 1, encode: (bpm) => bpm + 100 },
  power: { type: 4, encode: (watts) => watts + 1000 },
};

const field = (number, baseType, value) => ({
  number,
  baseType,
  size: SIZES[baseType],
  value: Math.round(value),
});

/** Cut between two characters, and ended by a zero. */
function textField(number, text) {
  const value = Buffer.alloc(NAME_BYTES);
  value.write(text, 0, NAME_BYTES - 1);
  return { number, baseType: FitBaseType.String, size: NAME_BYTES, value };
}

function stepFields(step, index) {
  const { kind, low, high } = step.target ?? {
    kind: 'heartRate',
    low: step.lowBpm,
    high: step.highBpm,
  };
  const { type, encode } = TARGETS[kind];
  return Object.values({
    index: field(254, Uint16, index),
    name: textField(0, step.name),
    durationType: field(1, Enum, ENDS_ON_TIME),
    durationMs: field(2, Uint32, 1000 * step.durationS),
    targetType: field(3, Enum, type),
    targetZone: field(4, Uint32, OWN_RANGE),
    low: field(5, Uint32, encode(low)),
    high: field(6, Uint32, encode(high)),
    intensity: field(7, Enum, INTENSITIES[step.kind] ?? ACTIVE),
  });
}

/** Takes a session as the plan words it, the `name` to list it by, and its `date` and `index`. */
export function writeFitWorkout({ session, name, date, index }) {
  // A watch tells workouts apart by when they were made, so each session has a moment of its own.
  const madeAt = FitEncoder.toFitTimestamp(new Date(date)) + index;
  const fileId = {
    type: field(0, Enum, WORKOUT_FILE),
    maker: field(1, Uint16, UNLISTED_MAKER),
    product: field(2, Uint16, 0),
    serialNumber: field(3, Uint32z, madeAt),
    madeAt: field(4, Uint32, madeAt),
  };
  const workout = {
    sport: field(4, Enum, getFitSportId(SPORTS[session.sport])),
    stepCount: field(6, Uint16, session.steps.length),
    name: textField(8, name),
  };

  const encoder = new FitEncoder();
  encoder.writeMessage(MESSAGES.fileId, Object.values(fileId));
  encoder.writeMessage(MESSAGES.workout, Object.values(workout));
  session.steps.forEach((step, at) => encoder.writeMessage(MESSAGES.step, stepFields(step, at)));
  return Buffer.from(encoder.close());
}
