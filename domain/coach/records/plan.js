// The week, its days, proposals, load and the race, as records for the fact sheet.
import { daysBetween } from '../../calendar.js';

const NEARBY = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

const sessionOf = (day, format) =>
  day.durationMin ? `${day.title}, ${format.minutes(day.durationMin)}` : day.title;

export function dayRecord(day, week, { t, format, today, athlete }) {
  const zone = day.type !== 'strength' && athlete.zones[day.zone - 1];
  return {
    kind: 'day',
    id: week.id,
    date: day.date,
    subject: day.sessions[0]?.sport,
    title: t('records.day', { day: format.day(day.date) }),
    hint: [NEARBY[daysBetween(today, day.date)], day.status].filter(Boolean).join(', '),
    figures: {
      plannedTime: day.durationMin && format.minutes(day.durationMin),
      targetHr: zone && format.heartRateBand(zone),
    },
    words: {
      session: day.title,
      zone: day.zone && day.zoneLine,
      weekday: format.weekday(day.date),
      reason: day.reason,
    },
  };
}

export function weekRecord(week, { t, format, today }) {
  const sessions = week.days.flatMap((day) => day.sessions);
  const count = (status) => format.count(sessions.filter((one) => one.status === status).length);
  return {
    kind: 'week',
    id: week.id,
    date: week.weekStart,
    title: t('records.week', { day: format.dayMonthShort(week.weekStart) }),
    hint: `the approved plan, ${week.kind}`,
    figures: {
      plannedTime: format.minutes(week.plannedMin),
      plannedLoad: format.load(week.plannedLoad),
      sessions: format.count(sessions.length),
      ...(week.weekStart <= today && {
        doneTime: format.minutes(week.doneMin),
        doneLoad: format.load(week.doneLoad),
        doneSessions: count('done'),
        missedSessions: count('missed'),
      }),
    },
    words: { reason: week.reason },
  };
}

export function proposalRecord(proposal, { t, format }) {
  const { figures, days, changes } = proposal;
  const changed = days
    .filter((day) => changes.includes(day.date))
    .map((day) => `${format.weekday(day.date)}: ${sessionOf(day, format)}`);
  return {
    kind: 'proposal',
    id: proposal.id,
    date: proposal.weekStart,
    title: t('records.proposal', { day: format.dayMonthShort(proposal.weekStart) }),
    hint: proposal.status === 'pending' ? 'waits for Approve or Reject' : proposal.status,
    figures: {
      plannedLoad: format.load(figures.plannedLoad),
      plannedTime: format.minutes(figures.plannedMin),
      targetLoad: figures.targetLoad && format.load(figures.targetLoad),
      factor: figures.factor && format.factor(figures.factor),
    },
    words: {
      changes: changed.join('; '),
      reason: proposal.reason,
      limits: figures.limits.map((limit) => limit.text).join(' '),
      advice: proposal.advice?.text,
    },
  };
}

export const loadRecord = ({ acuteLoad, chronicLoad, ratio }, { t, format }) => ({
  kind: 'load',
  title: t('records.load'),
  figures: {
    acuteLoad: format.load(acuteLoad),
    chronicLoad: format.load(chronicLoad),
    ratio: ratio && format.factor(ratio),
  },
});

export const raceRecord = (race, { t, format, today }) => ({
  kind: 'race',
  date: race.date,
  title: t('records.race', { day: format.day(race.date) }),
  figures: {
    distance: format.distance(race.distanceM),
    daysToGo: race.date > today && format.count(daysBetween(today, race.date)),
  },
  words: { name: race.name, date: format.dayMonth(race.date) },
});
