import type { ReactNode } from 'react';
import { Card, Section, SectionWord } from '#/components/design-system/Section';
import { Text } from '#/components/design-system/Text';
import { t } from '#/translations';

interface Props {
  /** The hint gets `<testID>-hint`, and the link `<testID>-all`. */
  testID: string;
  title: string;
  subtitle?: string;
  /** Says what would fill the card. It takes the place of everything but the title. */
  hint?: string | false;
  onSeeAll?: () => void;
  children: ReactNode;
}

export function InsightCard({ testID, title, subtitle, hint, onSeeAll, children }: Props) {
  if (hint) {
    return (
      <Section testID={testID} title={title}>
        <Card testID={`${testID}-hint`}>
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        </Card>
      </Section>
    );
  }
  const seeAll = onSeeAll && (
    <SectionWord testID={`${testID}-all`} label={t('common.seeAll')} onPress={onSeeAll} />
  );
  return <Section {...{ testID, title, subtitle, children }} action={seeAll} />;
}
