import { EventEmitter } from 'node:events';
import type { Nudge } from '@lookbook/core/api/socket';

/** Plain JSON with ids only, so that it can cross between instances. */
export type BusEvent =
  | { type: 'nudge'; userIds: string[]; nudge: Nudge }
  | { type: 'message_posted'; userIds: string[]; messageId: string }
  | { type: 'sessions_ended'; userIds: string[] };

export interface EventBus {
  /** Reaches every subscriber, this instance's own included. */
  publish(event: BusEvent): Promise<void>;
  /** Returns how to unsubscribe. */
  subscribe(listener: (event: BusEvent) => void): () => void;
}

export function localEventBus(): EventBus {
  const emitter = new EventEmitter<{ event: [BusEvent] }>();
  return {
    publish(event) {
      emitter.emit('event', event);
      return Promise.resolve();
    },
    subscribe(listener) {
      emitter.on('event', listener);
      return () => emitter.off('event', listener);
    },
  };
}
