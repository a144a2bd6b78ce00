// The week, its days, proposals and load, as records for the fact sheet.

const sessionOf = ({ title, durationMin }, format) =>
  durationMin ? `${title}, ${format.minutes(durationMin)}` : title;

const listOf = (days, format) =>
  days.map((day) => `${format.weekday(day.date)}: ${sessionOf(day, format)}`).join('; ');

// These would tell the model how the athlete answered the questions on injury and conditions.
const withoutHealthAnswers = (text, t) =>
  text.replace(t('plan.weekReasons.gentle'), '').replace(t('plan.limits.gentle'), '').trim();

export function dayRecord(day, week, { t, format, athlete, plan }) {
  const [session = {}] = day.sessions;
  const zone = session.type !== 'strength' && athlete.zones[session.zone - 1];
  return {
    kind: 'day',
    id: week.id,
    date: day.date,
    subject: session.sport,
    title: t('records.day', { day: format.day(day.date) }),
    hint: day.status,
    figures: {
      plannedTime: day.durationMin && format.minutes(day.durationMin),
      target: session.target && format.target(session.target),
      targetHr: zone && !plan.goesByFeel && format.heartRateBand(zone),
      distance: day.distanceM && format.roughDistance(day.distanceM),
    },
    words: {
      session: day.title,
      weekday: format.weekday(day.date),
      effort: zone && plan.goesByFeel && t(`zones.talkWords.${zone.index}`),
      reason: day.reason,
      purpose: session.purpose,
      fuel: session.fuel,
    },
  };
}

export function weekRecord(week, { t, format, today }) {
  const sessions = week.days.flatMap((day) => day.sessions);
  const countOf = (status) => sessions.filter((one) => one.status === status).length;
  const toCome = week.days.filter(({ status }) => status === 'planned');
  return {
    kind: 'week',
    id: week.id,
    date: week.weekStart,
    title: t('records.week', { day: format.dayMonthShort(week.weekStart) }),
    figures: {
      plannedTime: format.minutes(week.plannedMin),
      ...(week.weekStart <= today && {
        doneTime: format.minutes(week.doneMin),
        doneSessions: t('facts.done', { done: countOf('done'), count: sessions.length }),
        missedSessions: countOf('missed') && t('facts.missed', { count: countOf('missed') }),
      }),
      plannedLoad: format.load(week.plannedLoad),
    },
    words: { toCome: listOf(toCome, format), reason: withoutHealthAnswers(week.reason, t) },
  };
}

export function proposalRecord(proposal, { t, format }) {
  const { figures, days, changes } = proposal;
  return {
    kind: 'proposal',
    id: proposal.id,
    date: proposal.weekStart,
    title: t('records.proposal', { day: format.dayMonthShort(proposal.weekStart) }),
    hint: proposal.status === 'pending' ? 'waits for Approve or Reject' : proposal.status,
    figures: {
      plannedTime: format.minutes(figures.plannedMin),
      plannedLoad: format.load(figures.plannedLoad),
      targetLoad: figures.targetLoad && format.load(figures.targetLoad),
      factor: figures.factor && format.factor(figures.factor),
    },
    words: {
      changes: listOf(
        days.filter(({ date }) => changes.includes(date)),
        format,
      ),
      reason: withoutHealthAnswers(proposal.reason, t),
      limits: withoutHealthAnswers(figures.limits.map((limit) => limit.text).join(' '), t),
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
