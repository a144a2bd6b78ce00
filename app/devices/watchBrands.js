// The brands that can't be linked, each with the health stores that its own app writes to.

const BOTH = ['appleHealth', 'healthConnect'];

export const SHARING_STORES = {
  garmin: BOTH,
  apple: ['appleHealth'],
  coros: BOTH,
  samsung: ['healthConnect'],
  amazfit: BOTH,
  other: BOTH,
};
