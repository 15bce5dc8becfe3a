import { EventEmitter } from 'node:events';
import type { Nudge } from '@lookbook/core/api/socket';

/** Plain JSON with ids only, so that it can cross between instances. */
export type BusEvent =
  | { type: 'nudge'; userIds: string[]; nudge: Nudge }
  | { type: 'message_posted'; userIds: string[]; messageId: string }
  | { type: 'sessions_ended'; userIds: string[] }
  | { type: 'photos_queued' };

/** Stands in for whatever other instances published while this one could not hear them. */
export const GAP = { type: 'gap' } as const;

type Heard = BusEvent | typeof GAP;

export interface EventBus {
  /** Reaches every subscriber, this instance's own included. */
  publish(event: BusEvent): Promise<void>;
  /** Returns how to unsubscribe. */
  subscribe(listener: (event: Heard) => void): () => void;
  close(): Promise<void>;
}

export function localEventBus(): EventBus & { publish(event: Heard): Promise<void> } {
  const emitter = new EventEmitter<{ event: [Heard] }>();
  return {
    publish(event: Heard) {
      emitter.emit('event', event);
      return Promise.resolve();
    },
    subscribe(listener) {
      emitter.on('event', listener);
      return () => emitter.off('event', listener);
    },
    close: () => Promise.resolve(),
  };
}
