// Decides which id and edits each workout takes over, as entries merge and part.
import { randomUUID } from 'node:crypto';

import { NO_EDITS } from '@passada/domain/workouts/edits';
import { groupCopies } from '@passada/domain/workouts/grouping';
import { rankCopies, WHOLE_SHARE } from '@passada/domain/workouts/ranking';
import { endingAt } from '@passada/domain/workouts/spans';

import { column } from './rows.js';

// What was said of a false start or a dead watch's minutes doesn't hold for the whole outing.
const FRAGMENT_SHARE = 0.5;
const NOT_FOR_THE_WHOLE = { chosenDistanceM: null, trimmedAt: null, excluded: false };

const byArrival = (a, b) => a.arrival - b.arrival;
const shownOf = (group) => group.filter((copy) => !copy.isReplaced);
const longestS = (copies) => Math.max(...copies.map(({ figures }) => figures.durationS));

export const entryIdsOf = (copies) => [...new Set(column(copies, 'workoutId'))].filter(Boolean);

/** Oldest first, and so within each group. */
function groupsAsCorrected(copies, formerById) {
  const corrected = copies.map((copy) => {
    const { chosenSport, trimmedAt } = formerById.get(copy.workoutId) ?? NO_EDITS;
    const sport = copy.isReplaced ? copy.sport : (chosenSport ?? copy.sport);
    return { ...endingAt(copy, copy.isReplaced ? null : trimmedAt), sport, asSent: copy };
  });
  return groupCopies(corrected)
    .map((group) => group.map(({ asSent, isReplaced }) => ({ ...asSent, isReplaced })))
    .map((group) => group.sort(byArrival))
    .sort(([a], [b]) => byArrival(a, b));
}

/** A replaced copy hands its entry only to a leg that has none yet. */
function formerIdsOf(group) {
  const own = entryIdsOf(shownOf(group));
  return own.length ? own : entryIdsOf(group);
}

/** An entry that parts lives on with the best copy that its trim leaves. Gives each id's group. */
function heirsAmong(groups, formerById) {
  const parts = new Map();
  for (const group of groups) {
    for (const id of formerIdsOf(group)) parts.set(id, [...(parts.get(id) ?? []), group]);
  }
  const heirOf = (id, candidates) => {
    const endAt = formerById.get(id).trimmedAt ?? Infinity;
    const [best] = rankCopies(
      candidates.flat().filter(({ workoutId, startAt }) => workoutId === id && startAt < endAt),
      null,
    );
    return candidates.find((group) => column(group, 'id').includes(best?.id)) ?? candidates[0];
  };
  return new Map([...parts].map(([id, candidates]) => [id, heirOf(id, candidates)]));
}

/** An entry's edits, but for those that were about an outing of quite another length. */
function holdingFor(group, entry) {
  const outingS = longestS(shownOf(group));
  const own = group.filter(({ workoutId }) => workoutId === entry.id);
  if (longestS(own) < FRAGMENT_SHARE * outingS) return { ...entry, ...NOT_FOR_THE_WHOLE };
  const isOnlyPartLeft =
    !column(own, 'externalId').includes(entry.externalId) &&
    outingS < WHOLE_SHARE * entry.durationS;
  return isOnlyPartLeft ? { ...entry, chosenDistanceM: null } : entry;
}

/** The oldest entry's edits win. A note and an effort may be about any part, so each keeps them. */
function editsFrom(group, former, inherited) {
  const holding = inherited.map((entry) => holdingFor(group, entry));
  const firstSet = (entries, name) =>
    (entries.find((entry) => entry[name] !== NO_EDITS[name]) ?? NO_EDITS)[name];
  return {
    ...Object.fromEntries(Object.keys(NO_EDITS).map((name) => [name, firstSet(holding, name)])),
    effort: firstSet(former, 'effort'),
    note: [...new Set(column(former, 'note'))].filter(Boolean).join('\n') || null,
    excluded: holding.length > 0 && holding.every((entry) => entry.excluded),
  };
}

/** `[{ id, group, ranked, edits, basis }]`, one for each workout. A new one has no `basis` yet. */
export function workoutsAmong(copies, formerById) {
  const groups = groupsAsCorrected(copies, formerById);
  const heirs = heirsAmong(groups, formerById);
  return groups.map((group) => {
    const former = formerIdsOf(group).map((id) => formerById.get(id));
    const inherited = former.filter(({ id }) => heirs.get(id) === group);
    const edits = editsFrom(group, former, inherited);
    const namesake = inherited[0] ?? shownOf(group).find(({ id }) => !heirs.has(id));
    return {
      id: namesake?.id ?? randomUUID(),
      group,
      ranked: rankCopies(group, edits.trimmedAt),
      edits,
      basis: former[0]?.basis ?? null,
    };
  });
}
