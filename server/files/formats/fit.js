// Reads a FIT file's sessions as activities.
import { newActivity } from '@passada/domain/files/activity';
import { capitalise } from '@passada/domain/format';
import { getFitGarminProductDisplayName } from 'fit-file-parser';

import { Refusal } from '../../core/refusal.js';
import { limitWorkouts } from '../limits.js';
import { fitMessagesIn } from './fitMessages.js';

const WORKOUT_FILE_TYPES = ['activity', 'activity_summary', undefined];
const SHORTEST_UNFINISHED_LEG_S = 300;

const seconds = (date) => (date instanceof Date ? date.getTime() / 1000 : NaN);

const sampleOf = (record) => ({
  time: seconds(record.timestamp),
  lat: record.position_lat,
  lon: record.position_long,
  alt: record.enhanced_altitude ?? record.altitude,
  bpm: record.heart_rate,
  distance: record.distance,
  power: record.power,
  cadence: record.cadence + (record.fractional_cadence ?? 0),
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
  if (!session.length) return [{ sport: (sport[0] ?? lap[0])?.sport }];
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
  const samples = (messages.record ?? []).map(sampleOf);
  const pauses = pausesIn(messages.event);
  const isLeg = sessions.length > 1;

  return sessions.flatMap((session, index) => {
    if (session.sport === 'transition') return [];
    const start = seconds(session.start_time);
    const nextStart = seconds(sessions[index + 1]?.start_time) || Infinity;
    const isOwn = (time) => (index === 0 || time >= start) && time < nextStart;
    return newActivity({
      sportName: [session.sport, session.sub_sport].join(' '),
      start,
      elapsedS: session.total_elapsed_time,
      utcOffsetMin: offsetMinOf(messages.activity?.[0]),
      isLeg,
      totals: totalsOf(session),
      pauses: pauses.filter(({ from }) => isOwn(from)),
      samples: isLeg ? samples.filter(({ time }) => isOwn(time)) : samples,
    });
  });
}

function creatorOf({ manufacturer, product }) {
  if (typeof manufacturer !== 'string') return null;
  const model = manufacturer === 'garmin' ? getFitGarminProductDisplayName(product) : null;
  return [...manufacturer.split('_').map(capitalise), model].join(' ');
}

export async function readFit(bytes) {
  const files = await fitMessagesIn(bytes);
  if (!files.length) throw new Refusal(400, 'fileDamaged');
  const idOf = (messages) => messages.file_id?.[0] ?? {};
  return {
    creators: [creatorOf(idOf(files[0]))],
    hasRoute: idOf(files[0]).type === 'course',
    activities: files
      .filter((messages) => WORKOUT_FILE_TYPES.includes(idOf(messages).type))
      .flatMap(activitiesIn),
  };
}
