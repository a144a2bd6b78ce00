// Walks an XML file element by element, so that a large one is never held as a tree.
import { Parser } from 'htmlparser2';

import { Refusal } from '../../core/refusal.js';

const DEEPEST = 40;

export const numberIn = (text) => (text ? Number(text) : undefined);

const lacksOffset = (text) =>
  !text.endsWith('Z') && /:\d\d(\.\d+)?$/.test(text) && !/[+-]\d\d:\d\d$/.test(text);

/** Unix seconds. A time that states no offset is UTC, whatever the server's own zone. */
export const timeIn = (text = '') => Date.parse(lacksOffset(text) ? `${text}Z` : text) / 1000;

/**
 * `readers` maps a root element's name to a function that gives `{ file, open, close }`, whose
 * `open(name, attributes)` and `close(name, text, parent)` fill in the `file` that is returned.
 */
export function readXml(bytes, readers) {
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
