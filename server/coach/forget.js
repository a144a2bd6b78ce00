// Erases the replies that may rest on what a removed source had sent.
import { ownMessages } from './messages.js';

const MADE_OF_WORKOUTS = [
  'totals',
  'comparison',
  'load',
  'best',
  'fitness',
  'race',
  'week',
  'day',
  'proposal',
];
// A poor night's readings are in the reasons of the easier day that it brought.
const MADE_OF_READINGS = ['zones', 'day', 'proposal'];

const CITES_ANY = `exists (
  select from jsonb_array_elements(citations) as cited
  where cited ->> 'id' = any(:ids) or cited ->> 'kind' = any(:kinds) or cited ->> 'subject' = any(:subjects))`;

export async function forgetSource(scope, { workouts, readings }) {
  const subjects = new Set(
    readings.flatMap(({ kind }) => (kind === 'weight' ? [kind, 'bmi'] : kind)),
  );
  await ownMessages(scope)
    .whereRaw(CITES_ANY, {
      ids: workouts.map(({ id }) => id),
      kinds: [
        ...(workouts.length ? MADE_OF_WORKOUTS : []),
        ...(readings.length ? MADE_OF_READINGS : []),
      ],
      subjects: [...subjects],
    })
    .update({ text: scope.t('replies.removed'), citations: '[]', warning: null });
}
