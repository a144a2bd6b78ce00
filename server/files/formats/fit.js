// Reads a FIT file's sessions as activities.
import { newActivity } from '@passada/domain/files/activity';
import { capitalise } from '@passada/domain/format';
import { getFitGarminProductDisplayName } from 'fit-file-parser';

import { Refusal } from '../../core/refusal.js';
import { limitWorkouts } from '../limits.js';
import { fitMessagesIn } from './fitMessages.js';

const WORKOUT_FILE_TYPES = ['activity', 'activity_summary', undefined];
const SHORTEST_UNFINISHED_LEG_S = 300;
const VAGUE_SPORTS = ['generic', 'fitness_equipment', 'all', undefined];
const AUTOMATIC_TRIGGER = /^(time|distance|position)/;
const ADDED_HEART_RATE = { number: 3, name: /^heart[ _]?rate$/i };
const ADDED_POWER = { number: 7, name: /^(r[ps]_|run(ning)?[ _]?)?power(_avg)?$/i };

const seconds = (date) => (date instanceof Date ? date.getTime() / 1000 : NaN);

/** The name under which an app on the watch, such as Stryd's, adds this field to each record. */
function addedField({ field_description: added = [] }, { number, name }) {
  const isIt = (field) =>
    name.test(field.field_name) ||
    (field.native_field_num === number && [undefined, 'record'].includes(field.native_mesg_num));
  return added.find(isIt)?.field_name ?? null;
}

function samplesIn(messages) {
  const [bpm, power] = [ADDED_HEART_RATE, ADDED_POWER].map((field) => addedField(messages, field));
  return (messages.record ?? []).map((record) => ({
    time: seconds(record.timestamp),
    lat: record.position_lat,
    lon: record.position_long,
    alt: record.enhanced_altitude ?? record.altitude,
    bpm: record.heart_rate || record[bpm],
    distance: record.distance,
    power: record.power ?? record[power],
    cadence: record.cadence + (record.fractional_cadence ?? 0),
  }));
}

const lapOf = (lap) => ({
  start: seconds(lap.start_time),
  elapsedS: lap.total_elapsed_time,
  durationS: lap.total_timer_time,
  distanceM: lap.total_distance,
  avgHr: lap.avg_heart_rate,
  // The steps of a structured workout end on time or distance too.
  isAutomatic: AUTOMATIC_TRIGGER.test(lap.lap_trigger) && !('wkt_step_index' in lap),
});

const totalsOf = (session) => ({
  durationS: session.total_timer_time,
  distanceM: session.total_distance,
  ascentM: session.total_ascent,
  avgHr: session.avg_heart_rate,
  maxHr: session.max_heart_rate,
  avgPowerW: session.avg_power,
  cadence: session.avg_cadence + (session.avg_fractional_cadence ?? 0),
  calories: session.total_calories,
});

function pausesIn(events = []) {
  const pauses = [];
  let stoppedAt = null;
  for (const { event, event_type: type, timestamp } of events) {
    if (event !== 'timer') continue;
    if (String(type).startsWith('stop')) stoppedAt ??= seconds(timestamp);
    if (type !== 'start' || !stoppedAt) continue;
    pauses.push({ from: stoppedAt, to: seconds(timestamp) });
    stoppedAt = null;
  }
  return pauses;
}

// Some watches write UTC as their local time, so an offset of zero says nothing.
const offsetMinOf = ({ local_timestamp: local, timestamp } = {}) =>
  Math.round((seconds(local) - seconds(timestamp)) / 900) * 15 || null;

/** A device that dies mid-workout leaves records that no session sums up. */
function sessionsIn({ session = [], sport = [], lap = [], record = [] }) {
  if (!session.length) return [{ sport: lap[0]?.sport, ...sport[0] }];
  const sessions = [...session].sort((a, b) => a.start_time - b.start_time);
  const last = sessions.at(-1);
  const end = seconds(last.start_time) + last.total_elapsed_time;
  const goesOn =
    sport.length > sessions.length &&
    sport.at(-1).sport !== last.sport &&
    seconds(record.findLast(({ timestamp }) => timestamp)?.timestamp) - end >
      SHORTEST_UNFINISHED_LEG_S;
  return goesOn ? [...sessions, { ...sport.at(-1), start_time: new Date(end * 1000) }] : sessions;
}

function activitiesIn(messages) {
  const sessions = limitWorkouts(sessionsIn(messages));
  const samples = samplesIn(messages);
  const laps = (messages.lap ?? []).map(lapOf);
  const pauses = pausesIn(messages.event);
  const isLeg = sessions.length > 1;

  return sessions.flatMap((session, index) => {
    if (session.sport === 'transition') return [];
    const start = seconds(session.start_time);
    const nextStart = seconds(sessions[index + 1]?.start_time) || Infinity;
    const isOwn = (time) => (index === 0 || time >= start) && time < nextStart;
    return newActivity({
      type: [session.sport, session.sub_sport].join(' '),
      title: isLeg ? null : String(messages.sport?.[0].name ?? ''),
      isTypeSure: isLeg || !VAGUE_SPORTS.includes(session.sport),
      start,
      elapsedS: session.total_elapsed_time,
      utcOffsetMin: offsetMinOf(messages.activity?.[0]),
      isLeg,
      totals: totalsOf(session),
      pauses: pauses.filter(({ from }) => isOwn(from)),
      laps: isLeg ? laps.filter((lap) => isOwn(lap.start)) : laps,
      samples: isLeg ? samples.filter(({ time }) => isOwn(time)) : samples,
    });
  });
}

function creatorOf({ manufacturer, product }) {
  if (typeof manufacturer !== 'string') return null;
  const model = manufacturer === 'garmin' ? getFitGarminProductDisplayName(product) : null;
  return [...manufacturer.split('_').map(capitalise), model].join(' ');
}

const idOf = (messages) => messages.file_id?.[0] ?? {};
const isWorkoutFile = (messages) => WORKOUT_FILE_TYPES.includes(idOf(messages).type);

/** Whether these first bytes begin a FIT file of another kind, such as a day's steps or a course. */
export async function isOtherFit(head) {
  const files = await fitMessagesIn(head);
  return files.length > 0 && !files.some(isWorkoutFile);
}

export async function readFit(bytes) {
  const files = await fitMessagesIn(bytes);
  if (!files.length) throw new Refusal(400, 'fileDamaged');
  return {
    creators: [creatorOf(idOf(files[0]))],
    hasRoute: idOf(files[0]).type === 'course',
    activities: files.filter(isWorkoutFile).flatMap(activitiesIn),
  };
}
