// Walks an XML file element by element, so that a large one is never held as a tree.
import { Parser } from 'htmlparser2';

import { Refusal } from '../../core/refusal.js';

const DEEPEST = 40;
// Its byte order mark, or a '<' of two bytes.
const UTF_16_STARTS = ['fffe', 'feff', '3c00', '003c'];

export const numberIn = (text) => (text ? Number(text) : undefined);

const WALL_CLOCK = /^(.{10}[T ][\d:.]+) ?(?:([+-])(\d\d):?(\d\d)?)?$/;

/** The offset that a time states, in minutes. Zero is how files say UTC, so it gives null. */
export function offsetIn(text = '') {
  const [, , sign = '+', hours = 0, minutes = 0] = WALL_CLOCK.exec(text) ?? [];
  return Number(`${sign}1`) * (60 * Number(hours) + Number(minutes)) || null;
}

/** Unix seconds. A time that states no offset is UTC, whatever the server's own zone. */
export function timeIn(text = '') {
  const wallClock = text.endsWith('Z') ? null : WALL_CLOCK.exec(text);
  if (wallClock === null) return Date.parse(text) / 1000;
  return Date.parse(`${wallClock[1]}Z`) / 1000 - 60 * (offsetIn(text) ?? 0);
}

/**
 * `readers` maps a root element's name to a function that gives `{ file, open, close }`, whose
 * `open(name, attributes)` and `close(name, text, parent)` fill in the `file` that is returned.
 */
export function readXml(bytes, readers) {
  if (UTF_16_STARTS.includes(bytes.toString('hex', 0, 2))) throw new Refusal(400, 'fileEncoding');
  const path = [];
  let reader;
  let text = '';

  const handlers = {
    onopentag(prefixed, attributes) {
      const name = prefixed.slice(prefixed.indexOf(':') + 1);
      reader ??= readers.get(name)?.();
      if (!reader) throw new Refusal(400, 'fileUnknown');
      if (path.push(name) > DEEPEST) throw new Refusal(400, 'fileDamaged');
      text = '';
      reader.open(name, attributes);
    },
    ontext(more) {
      text += more;
    },
    onclosetag() {
      reader.close(path.pop(), text.trim(), path.at(-1));
      text = '';
    },
  };
  // It is never ended: that would close the last element of a cut file, with half its number.
  new Parser(handlers, { xmlMode: true }).write(new TextDecoder().decode(bytes));

  if (!reader) throw new Refusal(400, 'fileUnknown');
  return reader.file;
}
