// The records that one reply may draw on. Each fact has an id such as `workout1.distance`.

/**
 * A record is `{ kind, id, title, figures, words }`. Both `figures` and `words` map a fact's name
 * to its text, or to `{ label, text }` where the catalogue has no label for that name; those with
 * no text are left out. `hint` tells the model what the record is, and `date` and `subject` help
 * the app to open it.
 */
export function createFactSheet(t) {
  const entries = [];

  function entryFor(record) {
    const key = record.kind + (entries.filter((one) => one.record.kind === record.kind).length + 1);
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
    return {
      key,
      record,
      facts: [...factsOf(record.figures, true), ...factsOf(record.words, false)],
    };
  }

  const find = ({ kind, id, title }) =>
    entries.find(
      ({ record }) => record.kind === kind && record.id === id && record.title === title,
    );

  return {
    facts: () => entries.flatMap((entry) => entry.facts),

    /** The id that an earlier reply's fact has on this sheet, if it is here. */
    idOf: (citation, name) => find(citation)?.facts.find((fact) => fact.name === name)?.id,

    /** Gives each record's entry, `{ key, record, facts }`. A record is never on the sheet twice. */
    add(records) {
      for (const record of records) if (!find(record)) entries.push(entryFor(record));
      return [...new Set(records.map(find))];
    },
  };
}

/** Groups the guard's cited facts by record. `start` is where each stands in the reply's text. */
export const citationsOf = (cited) =>
  [...new Set(cited.map(({ fact }) => fact.record))]
    .filter((record) => record.kind !== 'notice')
    .map((record) => ({
      kind: record.kind,
      id: record.id,
      title: record.title,
      date: record.date,
      subject: record.subject,
      facts: cited
        .filter(({ fact }) => fact.record === record)
        .map(({ fact: { name, label, text, isFigure }, start }) => ({
          name,
          label,
          text,
          isFigure,
          start,
        })),
    }));

/** A message's text in order, as pieces; those that are facts carry their `fact` and `citation`. */
export function piecesOf({ text, citations }) {
  const cited = citations
    .flatMap((citation) => citation.facts.map((fact) => ({ text: fact.text, fact, citation })))
    .sort((a, b) => a.fact.start - b.fact.start);
  let end = 0;
  const pieces = cited.flatMap((piece) => {
    const before = { text: text.slice(end, piece.fact.start) };
    end = piece.fact.start + piece.text.length;
    return [before, piece];
  });
  return [...pieces, { text: text.slice(end) }];
}
