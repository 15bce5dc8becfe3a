import { StyleSheet } from 'react-native';
import { readableColumn } from '#/components/design-system/Screen';
import { Section } from '#/components/design-system/Section';
import type { UnsentMessage } from '#/state/threads/conversations';
import { space } from '#/theme';
import { t } from '#/translations';
import { UnsentBubble } from './UnsentBubble';

/** Unsent messages with nobody to list them under, such as those to a former client. */
export function StrandedMessages({ messages }: { messages: readonly UnsentMessage[] }) {
  if (messages.length === 0) return null;
  return (
    <Section
      testID="stranded-messages"
      title={t('threads.stranded.title')}
      subtitle={t('threads.stranded.why')}
      style={[readableColumn, styles.section]}
    >
      {messages.map(message => (
        <UnsentBubble key={message.id} message={message} canSend />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ section: { paddingVertical: space.sm } });
