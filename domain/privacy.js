// The privacy policy, which About and the server's page both show.

/** Each has a `title` and a `text` under the catalogue's `privacy`. */
export const PRIVACY_TOPICS = [
  'kept',
  'use',
  'sensors',
  'healthStore',
  'others',
  'howLong',
  'leaving',
];

export const PRIVACY_PATH = '/privacy';
