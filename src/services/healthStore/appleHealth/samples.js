// What every Apple Health query shares: type names, a sample's identity, and paging by anchor.

export const quantityType = (name) => `HKQuantityTypeIdentifier${name}`;

export const originOf = (sample) => sample.sourceRevision.source.bundleIdentifier;

export const identityOf = (sample) => ({
  externalId: sample.uuid,
  origin: originOf(sample),
  timeZone: sample.metadata.HKTimeZone,
});

/** Yields `{ samples, deletions, cursor }` from an anchored query, whose reply lists them in `list`. */
export async function* changedSamples(query, { list = 'samples', cursor, since, limit }) {
  let anchor = cursor;
  for (;;) {
    const page = await query({ anchor, limit, filter: { date: { startDate: since } } });
    const deletions = page.deletedSamples.map(({ uuid }) => uuid);
    // A refused type reads as empty too. Its anchor stays put, so allowing it later brings it all.
    if (!page[list].length && !deletions.length) return;
    anchor = page.newAnchor;
    yield { samples: page[list], deletions, cursor: anchor };
  }
}
