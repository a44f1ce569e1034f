import type { MessageAck, NewMessage } from '@allone/domain/chat';

import type { emit, onDisconnect, onServerEvent } from '@/platform/socket';

const ACK_TIMEOUT = 15_000;

export interface Line {
  emit: typeof emit;
  onServerEvent: typeof onServerEvent;
  onDisconnect: typeof onDisconnect;
  /** Asks the server by another way, since a dead socket can look connected for a while. */
  serverAnswers: () => Promise<boolean>;
}

/** After `waiting` and `timedOut` nobody knows whether it arrived. Sending it again is safe. */
export type Outcome = MessageAck | { state: 'waiting' } | { state: 'timedOut' };

/** Sends a message once and waits for its ack. The timeout runs only while connected. */
export async function deliver(line: Line, message: NewMessage): Promise<Outcome> {
  const cleanUps: (() => void)[] = [];
  const outcome = await new Promise<Outcome>((resolve) => {
    const giveUp = async () =>
      resolve({ state: (await line.serverAnswers()) ? 'timedOut' : 'waiting' });
    const timer = setTimeout(() => void giveUp(), ACK_TIMEOUT);
    cleanUps.push(
      () => clearTimeout(timer),
      line.onServerEvent('message:ack', (ack) => ack.tempId === message.tempId && resolve(ack)),
      line.onDisconnect(() => resolve({ state: 'waiting' })),
    );
    if (!line.emit('message:send', message)) resolve({ state: 'waiting' });
  });
  for (const cleanUp of cleanUps) cleanUp();
  return outcome;
}
