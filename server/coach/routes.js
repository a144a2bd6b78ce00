// Routes for the coach's thread and for turning speech into text.
import { MAX_SPEECH_S, messageSchema } from '@passada/domain/coach/message';

import { Refusal } from '../core/refusal.js';
import {
  arrayOf,
  boolean,
  instant,
  integer,
  nullable,
  number,
  object,
  oneOf,
  plainDate,
  string,
  uuid,
} from '../http/shapes.js';
import { answerMessage, listMessages } from './messages.js';
import { transcribe } from './speech.js';

// Twice what the app records, so that size limits a clip whatever length it claims.
const MOST_SPEECH_BYTES_A_SECOND = 8000;

const citationShape = object({
  kind: string,
  id: string,
  title: string,
  date: plainDate,
  from: { ...plainDate, description: 'The first day of a period that ends on `date`' },
  subject: { ...string, description: 'The sport, or the kind of reading' },
  facts: arrayOf(object({ label: string, text: string, isFigure: boolean, start: integer })),
  figures: {
    ...arrayOf(object({ label: string, text: string })),
    description:
      'The main figures of a record that was asked about, when the text has none of them',
  },
});

const messageShape = object({
  id: uuid,
  userId: uuid,
  clientId: uuid,
  role: oneOf(['user', 'coach']),
  text: string,
  citations: arrayOf(citationShape),
  warning: nullable(string),
  proposalId: nullable(uuid),
  offersChange: boolean,
  createdAt: instant,
});

export function routes(app, context) {
  app.get(
    '/v1/coach',
    {
      schema: {
        summary: 'Whether this server has a model for chat, and speech for voice mode',
        response: { 200: object({ hasChat: boolean, hasVoice: boolean }) },
      },
    },
    async () => {
      const { model, speech } = context.settings;
      return { hasChat: Boolean(model), hasVoice: Boolean(model && speech) };
    },
  );

  app.get(
    '/v1/messages',
    {
      schema: {
        summary: 'The thread, newest first',
        querystring: object({
          limit: { ...integer, minimum: 1, maximum: 100, default: 30 },
          cursor: { ...string, pattern: '^\\d{0,9}$' },
        }),
        response: { 200: object({ items: arrayOf(messageShape), nextCursor: nullable(string) }) },
      },
    },
    ({ scope, query }) => listMessages(scope, query),
  );

  app.post(
    '/v1/messages',
    {
      schema: {
        summary: 'Ask the coach. The same client id gives the same reply',
        body: messageSchema,
        response: { 200: object({ reply: messageShape, warning: nullable(string) }) },
      },
    },
    async ({ scope, body }) => {
      const reply = await answerMessage(scope, body);
      return { reply, warning: reply.warning };
    },
  );

  app.post(
    '/v1/transcriptions',
    {
      schema: {
        summary: 'Turn a clip of speech into text. The audio is not kept',
        body: object(
          {
            audio: { ...string, minLength: 1, description: 'Base64' },
            format: oneOf(['m4a', 'webm']),
            durationS: { ...number, minimum: 0 },
          },
          ['audio', 'format', 'durationS'],
        ),
        response: { 200: object({ text: string }) },
      },
    },
    async ({ scope, body }) => {
      const audio = Buffer.from(body.audio, 'base64');
      if (Math.max(body.durationS, audio.length / MOST_SPEECH_BYTES_A_SECOND) > MAX_SPEECH_S) {
        throw new Refusal(413, 'speechTooLong', { values: { seconds: MAX_SPEECH_S } });
      }
      return { text: await transcribe(scope, { audio, format: body.format }) };
    },
  );
}
