import type { Message, Thread } from '@lookbook/core/records/thread';
import { ReportOrBlock } from '#/components/styling/ReportOrBlock';
import { useUser } from '#/state/session/account';

interface Props {
  thread: Thread;
  /** Oldest first. */
  messages: readonly Message[];
}

/** For the header. A report carries the partner's latest message. */
export function ReportInThread({ thread, messages }: Props) {
  const userId = useUser().role === 'client' ? thread.stylistId : thread.clientId;
  if (thread.partnerName === null) return null;
  const latest = messages.filter(message => message.senderId === userId).at(-1);
  return <ReportOrBlock raised userId={userId} name={thread.partnerName} messageId={latest?.id} />;
}
