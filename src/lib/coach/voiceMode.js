// Voice mode: listen, transcribe, ask, speak the reply, and listen again until it is closed.
import { REPLY_TIMEOUT_MS } from '@passada/domain/coach/message';
import { speakable } from '@passada/domain/coach/speakable';
import { warningFor } from '@passada/domain/safety/warningSigns';
import pLimit from 'p-limit';
import { createStore } from 'zustand';

import { ApiError } from '../../services/api';
import { currentText } from '../text';
import { turnEnd } from './turnEnd';

const METER_MS = 100;

const nextSample = () => new Promise((resolve) => setTimeout(resolve, METER_MS));

/** Its `phase` is closed, starting, denied, listening, thinking, speaking or paused. */
export function createVoiceMode({ api, speaker, microphone }) {
  const store = createStore(() => ({ phase: 'closed', levelDb: undefined, error: null }));
  const oneTakeAtATime = pLimit(1);
  let current = null;

  const show = (talk, state) => talk === current && store.setState(state);

  async function untilTurnEnds(talk, meter) {
    const samples = [];
    talk.isTurnOver = false;
    show(talk, { phase: 'listening' });
    for (;;) {
      await nextSample();
      if (talk !== current) return false;
      const sample = meter();
      // A phone call takes the microphone away.
      if (!sample.isRecording) return false;
      samples.push(sample);
      show(talk, { levelDb: sample.levelDb });
      const end = talk.isTurnOver ? 'spoken' : turnEnd(samples);
      if (end) return end === 'spoken';
    }
  }

  // Closed and opened again at once, the earlier take must let go of the recorder first.
  const listen = (talk) =>
    oneTakeAtATime(
      () => talk === current && microphone.record((meter) => untilTurnEnds(talk, meter)),
    );

  async function say(talk, text) {
    if (!text || talk !== current) return;
    const { t, language } = currentText();
    show(talk, { phase: 'speaking' });
    await speaker.say(speakable(text, t), language);
  }

  async function answer(talk, clip) {
    show(talk, { phase: 'thinking' });
    const { text } = await api.post('/v1/transcriptions', clip, { timeout: REPLY_TIMEOUT_MS });
    if (!text || talk !== current) return;
    const warning = warningFor(text, currentText().t);
    const asking = talk.ask(text);
    // The warning is said at once, and to its end, however the message fares.
    await Promise.allSettled([asking, say(talk, warning)]);
    const { reply } = await asking;
    await say(talk, [!warning && reply.warning, reply.text].filter(Boolean).join(' '));
  }

  return {
    store,

    /** `ask(text)` sends a message and resolves to the server's answer. */
    async open(ask) {
      const talk = { ask };
      current = talk;
      show(talk, { phase: 'starting', error: null });
      try {
        if (!(await microphone.ask())) return show(talk, { phase: 'denied' });
        for (let clip = await listen(talk); clip && talk === current; clip = await listen(talk)) {
          await answer(talk, clip);
        }
        show(talk, { phase: 'paused' });
      } catch (error) {
        show(talk, { error });
        await say(
          talk,
          error instanceof ApiError ? error.message : currentText().t('coach.voice.failed'),
        );
        show(talk, { phase: 'paused' });
      }
    },

    /** For a place too loud for silence to end the turn. */
    endTurn() {
      current.isTurnOver = true;
    },

    skipReply: () => speaker.stop(),

    close() {
      // The speaker is shared with workout cues, which must play on.
      if (store.getState().phase === 'speaking') speaker.stop();
      current = null;
      store.setState({ phase: 'closed', error: null });
    },
  };
}
