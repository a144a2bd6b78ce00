// The records that one reply may draw on. Each fact has an id such as `workout1.distance`.

/**
 * A record is:
 *   kind, id, title        what it is, and what its citation is called
 *   key                    what its facts' ids start with, if not its kind and a number
 *   date, from, subject    its day or period, and its sport or kind of reading, for opening it
 *   figures, words         each fact's text by name, or `{ label, text }` where the catalogue has
 *                          no label for that name. Those with no text are left out
 *   hint, note             for the model only: ours, and the athlete's
 *
 * A fact is `{ id, name, label, text, isFigure, record }`.
 */
export function createFactSheet(t) {
  const entries = [];

  function enter(record) {
    const alike = entries.filter((one) => one.record.kind === record.kind && !one.record.key);
    const key = record.key ?? `${record.kind}${alike.length + 1}`;
    const factsOf = (texts = {}, isFigure) =>
      Object.entries(texts)
        .filter(([, value]) => value)
        .map(([name, value]) => ({
          id: `${key}.${name}`,
          name,
          label: value.label ?? t(`facts.${name}`),
          text: value.text ?? value,
          isFigure,
          record,
        }));
    const facts = [...factsOf(record.figures, true), ...factsOf(record.words, false)];
    entries.push({ key, record, facts });
    return entries.at(-1);
  }

  return {
    facts: () => entries.flatMap((entry) => entry.facts),
    /** Gives each record's entry, `{ key, record, facts }`. */
    add: (records) => records.map(enter),
  };
}

/** Takes records or citations. */
export const isSameRecord = (one, other) =>
  one.kind === other.kind && one.id === other.id && one.title === other.title;

/** A record with only the facts that are named. */
export function briefly(record, names) {
  const kept = (texts = {}) =>
    Object.fromEntries(Object.entries(texts).filter(([name]) => names.includes(name)));
  return { ...record, figures: kept(record.figures), words: kept(record.words) };
}
