// Absences and past races stand beside the weeks, requests wait side by side, and weeks carry a season.
import { addDays, wallClockIn } from '@passada/domain/calendar';
import { raceOf, situationOf } from '@passada/domain/plan';

// Reasons that followed from a day's neighbours are now worked out when they are read.
const USUAL =
  /^(rest(|AfterTraining|BeforeHard|BeforeLong|AfterHard|AfterLong)|easy[A-Z]\w+|strength|runWalk|strides|cadence|brisk|rideThenRun|longHolds|tempo|intervals|hills)$/;
const ABOUT_LOADS = ['atTimeLimit', 'followsDone', 'steady', 'rising'];
const STAGES = [0, 0, 1, 2, 3, 4, 5];
const EASY_ZONES = { run: 2, walk: 1, cycle: 2 };

const daysFrom = (days) =>
  days &&
  days.map((day) => (USUAL.test(day.reason.code) ? { ...day, reason: { code: 'usual' } } : day));

const reasonsFrom = (reasons, loadsCode) =>
  reasons
    .filter(({ code }) => code !== 'countsAnew' && code !== 'keptApart')
    .map((reason) => (ABOUT_LOADS.includes(reason.code) ? { ...reason, code: loadsCode } : reason));

const bySport = (valueOf) =>
  Object.fromEntries(Object.keys(EASY_ZONES).map((sport) => [sport, valueOf(sport)]));

const sessionsIn = ({ repeats, days }, sport) =>
  (repeats ?? days)
    .flatMap(({ sessions }) => sessions)
    .filter((one) => one.sport === sport && one.kind !== 'race');

function pacesOf(week, sport) {
  const loads = sessionsIn(week, sport).map(({ load, durationMin }) => load / durationMin);
  return {
    easyLoad: loads.length ? Math.min(...loads) : EASY_ZONES[sport],
    easyMps: null,
    targets: {},
  };
}

/** History no longer counts anew after a fresh start, so a recent one holds its size as a comeback. */
function comebackOf(week) {
  const { countsFrom } = week.origin;
  if (countsFrom === null || addDays(countsFrom, 28) <= week.weekStart) return null;
  const before = bySport((sport) => {
    const minutes = sessionsIn(week, sport).map(({ durationMin }) => durationMin);
    const [weekMin, longestMin] = [minutes.reduce((a, b) => a + b, 0), Math.max(0, ...minutes)];
    return {
      chronicMin: weekMin,
      peakMin: weekMin,
      longestMin,
      unbrokenMin: longestMin,
      usualLongMin: longestMin,
    };
  });
  return { lastOn: addDays(countsFrom, -1), daysOff: 0, before, step: 2 };
}

function weekFrom(old) {
  const { origin, progress, absences, usualTime, taperBaseMin, ...week } = old;
  const opening = origin.opening?.reason.code ?? 'history';
  return {
    ...week,
    days: daysFrom(week.days),
    repeats: daysFrom(week.repeats),
    reasons: reasonsFrom(week.reasons, 'fromHistory'),
    paces: bySport((sport) => pacesOf(week, sport)),
    dayLimitsMin: null,
    room: null,
    easedSince: null,
    progress: {
      start: {
        sport: origin.sport,
        usualWeekdays: [],
        on: origin.beginsOn,
        basis: origin.countsFrom === null ? opening : 'history',
        sessions: origin.sessions,
      },
      stage: STAGES[progress.runWalkStage] ?? null,
      ladderEndedOn: null,
      doses: {},
      hardHabit: null,
      ownLevel: null,
      comeback: comebackOf(old),
      gentleUntil: null,
      testedOn: null,
      strengthWeeks: progress.strengthWeeks,
    },
  };
}

/** An absence now clears days as they are read, so they get their sessions back for when it ends early. */
function storedFrom(old) {
  const week = weekFrom(old);
  const days = week.days.map((day, at) =>
    ['ill', 'away'].includes(day.reason.code) && week.kind === 'ordinary'
      ? { ...week.repeats[at], date: day.date }
      : day,
  );
  const gained = (valueOf) =>
    days
      .flatMap((day, at) => (day === week.days[at] ? [] : day.sessions))
      .reduce((total, one) => total + (one.sport === 'strength' ? 0 : valueOf(one)), 0);
  const { plannedLoad, plannedMin } = week.figures;
  return {
    ...week,
    days,
    figures: {
      ...week.figures,
      plannedLoad: plannedLoad + gained((one) => one.load),
      plannedMin: plannedMin + gained((one) => one.durationMin),
    },
  };
}

const distinct = (absences) => [
  ...new Map(absences.map((one) => [`${one.kind}${one.date}${one.toDate}`, one])).values(),
];

function proposalFrom({ request, status, weekStart, content }, { absences, race }) {
  const { kind } = request;
  const { days, figures } = content.week;
  const followsSetting = ['calendar', 'race'].includes(kind);
  return {
    // A usual time needs no approval any more.
    status: kind === 'time' && status === 'pending' ? 'expired' : status,
    topic: `${kind}/${weekStart}`,
    // What these settings were is not known, so Reject leaves them as they are.
    request: followsSetting ? { ...request, before: { settings: {}, race } } : request,
    content: {
      ...content,
      effects: {
        weeks: [storedFrom(content.week)],
        absences: distinct([...absences, ...content.week.absences]),
        settings: null,
      },
      week: { weekStart, days: daysFrom(days), figures },
      old: content.old && { id: content.old.id, days: daysFrom(content.old.days) },
      later: null,
      reasons: reasonsFrom(content.reasons, 'loads'),
    },
  };
}

/** As if it had been set on the day that the plan began. */
async function raceFrom(db, { userId, race }, weeks) {
  const { profile, createdAt } = await db('users').where({ id: userId }).first();
  const setOn = weeks[0]?.content.beginsOn ?? wallClockIn(profile.timeZone, createdAt).date;
  const today = weeks.at(-1)?.weekStart ?? setOn;
  const workouts = await db('workouts')
    .where({ userId })
    .where('date', '>', addDays(today, -182))
    .orderBy('startAt');
  const situation = situationOf({
    today,
    time: '00:00',
    profile,
    workouts,
    plan: { weeks: [], absences: [], race: null, pastRaces: [] },
    firstWorkoutOn: workouts[0]?.date ?? null,
    fitness: { run: null, cycle: null },
    poorNights: [],
  });
  const isHard = ({ sessions }) =>
    sessions.some(({ type }) => type === 'tempo' || type === 'interval');
  const planned = weeks.slice(-4).map(({ content }) => content.days.filter(isHard).length);
  const settled = raceOf({ ...race, setOn }, situation, workouts);
  return { ...settled, hardDays: Math.max(settled.hardDays, ...planned) };
}

async function convertPlan(db, plan) {
  const { userId } = plan;
  const rows = await db('planWeeks').where({ userId }).orderBy('weekStart');
  const active = rows.filter(({ status }) => status === 'active');
  const absences = distinct(active.flatMap(({ content }) => content.absences));
  const race = plan.race && (await raceFrom(db, plan, active));
  for (const { id, content } of rows)
    await db('planWeeks')
      .where({ id })
      .update({ content: storedFrom(content) });
  for (const row of await db('proposals').where({ userId })) {
    await db('proposals').where({ id: row.id }).update(proposalFrom(row, { absences, race }));
  }
  await db('plans')
    .where({ userId })
    .update({ race, absences: JSON.stringify(absences) });
}

export async function up(db) {
  await db.schema.alterTable('plans', (table) => {
    table.jsonb('absences').notNullable().defaultTo('[]');
    table.jsonb('pastRaces').notNullable().defaultTo('[]');
    table.dropColumn('revision');
  });
  await db.schema.alterTable('proposals', (table) => {
    table.text('topic');
  });
  for (const plan of await db('plans').select('userId', 'race')) await convertPlan(db, plan);
  await db.raw('alter table proposals alter expires_on drop not null, alter topic set not null');
  await db.raw('drop index proposals_userid_weekstart_unique');
  await db.schema.alterTable('proposals', (table) => {
    table.unique(['userId', 'topic'], { predicate: db.whereRaw(`status = 'pending'`) });
  });
}

export async function down() {
  throw new Error('Weeks can’t go back to their earlier format. Restore a backup instead.');
}
