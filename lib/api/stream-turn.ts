import { fetch } from 'expo/fetch';
import type { ChildTurn, TurnEvent } from '@/shared/contracts/tutor';
import { apiUrl, authHeaders } from './connection';
import { OFFLINE, refusal, type ApiError } from './errors';

/** The server gives the model 20 s; past this, the connection is taken to be dead. */
const TIMEOUT_MS = 30_000;

async function readLines(body: ReadableStream<Uint8Array>, onLine: (line: string) => void) {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let unfinished = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (unfinished + decoder.decode(chunk.value, { stream: true })).split('\n');
    unfinished = lines.pop() ?? '';
    lines.forEach(onLine);
  }
}

/**
 * Sends a turn and passes on each event as it arrives, which axios can't do promptly.
 * Resolves to null when the turn came back whole, and otherwise to the reason.
 */
export async function streamTurn(
  sessionId: string,
  turn: ChildTurn,
  onEvent: (event: TurnEvent) => void,
): Promise<ApiError | null> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  let isWhole = false;
  try {
    const response = await fetch(apiUrl(`/tutor/sessions/${sessionId}/messages`), {
      method: 'POST',
      headers: { ...authHeaders(), 'Content-Type': 'application/json' },
      body: JSON.stringify(turn),
      signal: deadline.signal,
    });
    if (!response.ok || !response.body) return refusal(response.status, await response.json().catch(() => null));

    await readLines(response.body, (line) => {
      const event: TurnEvent = JSON.parse(line);
      isWhole = event.type !== 'verdict';
      onEvent(event);
    });
  } catch {
    // A connection that breaks after the reply has done no harm.
  } finally {
    clearTimeout(timer);
  }
  return isWhole ? null : OFFLINE;
}
