// A server that speaks the OpenAI transcription protocol. It can't understand speech, so it
// "hears" the common questions in turn.
import multipart from '@fastify/multipart';
import Fastify from 'fastify';

const QUESTIONS = {
  en: ['How was my last run?', 'What should I do today?', 'How did I sleep?'],
  pt: ['Como foi minha última corrida?', 'Qual é o treino de hoje?', 'Como eu dormi?'],
};

export async function startSpeech() {
  const clips = [];
  const script = [];

  const app = Fastify({ forceCloseConnections: true });
  await app.register(multipart, { attachFieldsToBody: true });
  app.post('/v1/audio/transcriptions', async ({ body }, reply) => {
    const questions = QUESTIONS[body.language.value];
    const step = script.shift() ?? questions[clips.length % questions.length];
    clips.push({ name: body.file.filename, bytes: (await body.file.toBuffer()).length });
    return typeof step === 'function' ? step(reply) : { text: step };
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    env: { SPEECH_URL: `${url}/v1` },
    clips,
    /** For tests: the next transcripts, each a text or `(reply) => body`. */
    willHear(...steps) {
      script.splice(0, Infinity, ...steps);
      clips.length = 0;
    },
    close: () => app.close(),
  };
}
