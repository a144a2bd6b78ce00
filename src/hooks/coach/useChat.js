// Writing and sending a message. One that fails goes back into the draft.
import { REPLY_TIMEOUT_MS } from '@passada/domain/coach/message';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { useServices } from '../../context/services';
import { useServerChange } from '../useServer';
import { addToThread } from './useThread';

const SLOW_MS = 8000;

export function useChat() {
  const { cache } = useServices();
  const [draft, setDraft] = useState('');
  const [isSlow, setIsSlow] = useState(false);
  const unanswered = useRef(null);

  function post(api, message) {
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return api
      .post('/v1/messages', message, { timeout: REPLY_TIMEOUT_MS })
      .finally(() => clearTimeout(timer));
  }

  const sending = useServerChange(post, {
    async onSuccess({ reply }, { text }) {
      unanswered.current = null;
      await addToThread(cache.queryClient, text, reply);
      if (reply.proposalId) cache.refresh();
    },
    onError: (_, { text }) =>
      setDraft((typed) => (typed.includes(text) ? typed : `${text} ${typed}`.trim())),
    onSettled: () => setIsSlow(false),
  });

  function ask(text, about) {
    // The same words again are a retry, which the server knows by its client id.
    if (unanswered.current?.text !== text || about) {
      unanswered.current = { clientId: randomUUID(), text, about };
    }
    setDraft((typed) => (typed.trim() === text ? '' : typed));
    return sending.mutateAsync(unanswered.current);
  }

  return {
    draft,
    setDraft,
    ask,
    /** `ask` for a tap, whose failure shows as `error`. */
    send: (text, about) => ask(text.trim(), about).catch(() => {}),
    waiting: sending.isPending ? sending.variables : null,
    error: draft ? sending.error : null,
    isSlow,
  };
}
