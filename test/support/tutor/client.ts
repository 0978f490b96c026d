import { randomUUID } from 'node:crypto';
import type { ChildTurn, TurnEvent } from '@/shared/contracts/tutor';

/** Resolves as soon as the verdict line is on its way. */
export const postTurn = (url: string, token: string, sessionId: string, turn: string | Partial<ChildTurn>) =>
  fetch(`${url}/tutor/sessions/${sessionId}/messages`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ id: randomUUID(), text: '', ...(typeof turn === 'string' ? { text: turn } : turn) }),
  });

export async function readTurn(response: Response) {
  const lines = (await response.text()).trim().split('\n');
  const events: TurnEvent[] = response.ok ? lines.map((line) => JSON.parse(line)) : [];
  const reply = events.find((event) => event.type === 'reply');
  return {
    status: response.status,
    types: events.map(({ type }) => type),
    verdict: events.find((event) => event.type === 'verdict')?.verdict,
    reply,
    text: reply?.messages.map(({ text }) => text).join('\n'),
  };
}

export const sendTurn = async (...turn: Parameters<typeof postTurn>) => readTurn(await postTurn(...turn));
