/** How many beats a process may stay silent before it counts as lost. */
const SILENT_BEATS = 5;

/** What each batch says of its sender. A batch with no events is only a sign of life. */
export interface Stamp {
  sender: string;
  /** All the events that the sender has published, this batch's included. */
  published: number;
  last?: true;
}

interface Peer {
  published: number;
  received: number;
  /** What had been published one beat ago, and so should have come by now. */
  due: number;
  silentBeats: number;
  leaving: boolean;
}

/**
 * Counts what the other processes send. The adapter drops events while it reconnects, and a killed
 * process never sends its last ones, so this is how a loss comes to light.
 */
export function trackPeers() {
  const peers = new Map<string, Peer>();

  return {
    heard({ sender, published, last }: Stamp, events: number) {
      const peer = peers.get(sender) ?? { published, received: 0, due: 0, leaving: false };
      peers.set(sender, {
        due: peer.due,
        published: Math.max(peer.published, published),
        received: peer.received + events,
        silentBeats: 0,
        leaving: peer.leaving || last === true,
      });
    },

    /** Called at a steady beat. Says whether anything may have been missed since the last. */
    missedAny() {
      let missed = false;
      for (const [sender, peer] of peers) {
        if (peer.received < peer.due) {
          missed = true;
          peer.received = peer.due;
        }
        peer.due = peer.published;
        if (++peer.silentBeats > SILENT_BEATS) {
          missed ||= !peer.leaving;
          peers.delete(sender);
        }
      }
      return missed;
    },
  };
}
