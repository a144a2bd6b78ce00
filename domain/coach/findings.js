// What Passada says of a record in its own words, for when the model's words can't be shown.
import { sentencesOf } from './pieces.js';

/**
 * Gives pieces. The catalogue has a line for each thing to say about a kind of record. A line is
 * used when the record has all of its facts, and none of them has been told yet.
 */
export function findingOf({ key, record, facts }, t) {
  const pieces = [];
  const isTold = ({ fact }) => fact && pieces.some((piece) => piece.fact === fact);
  const isMissing = ({ text, fact }) => !fact && text.includes('{');
  for (const line of t(`findings.${record.kind}`).trim().split(/\n */)) {
    const sentence = sentencesOf(`${line.replaceAll('{', `{${key}.`)} `, facts).flat();
    if (!sentence.some(isMissing) && !sentence.some(isTold)) pieces.push(...sentence);
  }
  return pieces;
}
