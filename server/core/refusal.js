// A request that we turn down on purpose. The athlete reads the catalogue's `errors.<code>`.

export class Refusal extends Error {
  /** `values` fill the text; `extra` is added to the reply beside `error`. */
  constructor(status, code, { values, extra, headers } = {}) {
    super(code);
    Object.assign(this, { name: 'Refusal', status, code, values, extra, headers });
  }
}

/** Another athlete's record is as absent as one that never existed. */
export function found(record) {
  if (!record) throw new Refusal(404, 'notFound');
  return record;
}
