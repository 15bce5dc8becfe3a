import type { Message, Thread } from '@lookbook/core/records/thread';
import type { Ref } from 'react';
import { ReportOrBlock, type SafetySheet } from '#/components/styling/ReportOrBlock';
import { useUser } from '#/state/session/account';

interface Props {
  ref: Ref<SafetySheet>;
  thread: Thread;
  /** Oldest first. */
  messages: readonly Message[];
}

/** For the header. A report carries the partner's latest message, unless another is chosen. */
export function ReportInThread({ ref, thread, messages }: Props) {
  const userId = useUser().role === 'client' ? thread.stylistId : thread.clientId;
  if (thread.partnerName === null) return null;
  const latest = messages.filter(message => message.senderId === userId).at(-1);
  return (
    <ReportOrBlock
      ref={ref}
      raised
      userId={userId}
      name={thread.partnerName}
      messageId={latest?.id}
    />
  );
}
