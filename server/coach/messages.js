// Keeps the thread. A question is stored only together with its reply, and only once.
import { change } from '../core/scope.js';
import { draftReply, finishReply } from './reply.js';

const REMEMBERED_MESSAGES = 6;

export const ownMessages = ({ db, athlete }) => db('messages').where({ userId: athlete.id });

const replyWith = (scope, clientId) =>
  ownMessages(scope).where({ clientId, role: 'coach' }).first();

/** Newest first. A cursor is the position of the last message on the page before. */
export async function listMessages(scope, { limit, cursor }) {
  const page = ownMessages(scope).orderBy('position', 'desc').limit(limit);
  const items = await (cursor ? page.where('position', '<', cursor) : page);
  const oldest = items.at(-1)?.position;
  return { items, nextCursor: oldest > 1 ? String(oldest) : null };
}

async function storeExchange(scope, { clientId, text }, draft) {
  const reply = await finishReply(scope, draft);
  const { last } = await ownMessages(scope).max({ last: 'position' }).first();
  const rows = [
    { role: 'user', text },
    { role: 'coach', ...reply, citations: JSON.stringify(reply.citations) },
  ].map((row, at) => ({
    ...row,
    userId: scope.athlete.id,
    position: (last ?? 0) + at + 1,
    clientId,
    createdAt: scope.now,
  }));
  return (await scope.db('messages').insert(rows, '*')).at(-1);
}

export async function answerMessage(scope, message) {
  const earlier = await replyWith(scope, message.clientId);
  if (earlier) return earlier;

  const { items } = await listMessages(scope, { limit: REMEMBERED_MESSAGES });
  const draft = await draftReply(scope, message, items.reverse());
  // A retry may have been answered while the model was writing.
  return change(
    scope,
    async (locked) =>
      (await replyWith(locked, message.clientId)) ?? storeExchange(locked, message, draft),
  );
}
