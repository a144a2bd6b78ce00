// Reads Health Connect's records in pages: those of a span of time, and those that changed.
import { getChanges, readRecords } from 'react-native-health-connect';

export const between = (from, to) => ({
  operator: 'between',
  startTime: new Date(from).toISOString(),
  endTime: new Date(to).toISOString(),
});

export const after = (from) => ({ operator: 'after', startTime: new Date(from).toISOString() });

export const identityOf = ({ metadata }, zoneOffset) => ({
  externalId: metadata.id,
  origin: metadata.dataOrigin,
  utcOffsetMin: zoneOffset ? zoneOffset.totalSeconds / 60 : null,
});

export const endOf = (record) => record.time ?? record.endTime;

async function* recordPages(recordType, options) {
  let pageToken;
  do {
    const page = await readRecords(recordType, { ...options, pageToken });
    if (page.records.length) yield page.records;
    ({ pageToken } = page);
  } while (pageToken);
}

export async function allRecords(recordType, options) {
  const records = [];
  for await (const page of recordPages(recordType, options)) records.push(...page);
  return records;
}

// A token starts from now. Taking it before the history is read leaves no gap between the two.
async function firstCursor(recordType, since) {
  const { nextChangesToken } = await getChanges({ recordTypes: [recordType] });
  return { token: nextChangesToken, historyFrom: since.toISOString() };
}

/** The expired cursor stays until the last page, so a pass that is cut short misses no deletion. */
async function* afterExpiry(recordType, { cursor, since, pageSize, findDeleted }) {
  const { token } = await firstCursor(recordType, since);
  const present = [];
  for await (const records of recordPages(recordType, {
    timeRangeFilter: after(since),
    pageSize,
  })) {
    present.push(...records.map((record) => ({ ...identityOf(record), at: endOf(record) })));
    yield { records, deletions: [], cursor };
  }
  yield { records: [], deletions: await findDeleted(present), cursor: { token } };
}

/** Yields `{ records, deletions, cursor }`: first what is left of the history, then the changes. */
export async function* changedRecords(recordType, options) {
  const { cursor, since, pageSize } = options;
  const { token, historyFrom } = cursor ?? (await firstCursor(recordType, since));

  if (historyFrom) {
    const history = recordPages(recordType, { timeRangeFilter: after(historyFrom), pageSize });
    for await (const records of history) {
      const { time, startTime } = records.at(-1);
      yield { records, deletions: [], cursor: { token, historyFrom: time ?? startTime } };
    }
  }

  let page = { nextChangesToken: token, hasMore: true };
  while (page.hasMore) {
    page = await getChanges({ recordTypes: [recordType], changesToken: page.nextChangesToken });
    if (page.changesTokenExpired) return yield* afterExpiry(recordType, options);
    const records = page.upsertionChanges.map(({ record }) => record);
    // Some apps edit a record by deleting it and writing it again under the same id.
    const deletions = page.deletionChanges
      .map(({ recordId }) => recordId)
      .filter((id) => !records.some(({ metadata }) => metadata.id === id));
    yield { records, deletions, cursor: { token: page.nextChangesToken } };
  }
}
