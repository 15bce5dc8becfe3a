import type { StylingService } from '@lookbook/core/api/services';
import { ACTIVE_STATUSES, serviceDeadline } from '@lookbook/core/stylists/service-steps';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { Text } from '#/components/design-system/Text';
import { formatDeadline, statusLabel } from '#/format/services';
import { colors, radii, sizes, space } from '#/theme';
import { t } from '#/translations';

const STEPS = [...ACTIVE_STATUSES, 'closed'] as const;

/** The road from request to close, with a sentence about the step that the service is at. */
export function ServiceSteps({ service, name }: { service: StylingService; name: string }) {
  const reached = STEPS.findIndex(step => step === service.status);
  const date = formatDeadline(serviceDeadline(service));

  return (
    <View role="list" aria-label={t('stylist.service.steps')}>
      {STEPS.map((step, index) => (
        <View key={step} role="listitem" style={styles.step}>
          <View style={styles.rail}>
            <View style={[styles.dot, index <= reached && styles.reached]}>
              {index < reached && <Icon glyph={Check} tone="inverse" small />}
              {index === reached && <View style={styles.core} />}
            </View>
            {step !== 'closed' && <View style={[styles.line, index < reached && styles.reached]} />}
          </View>
          <View style={[styles.texts, step !== 'closed' && styles.spaced]}>
            <Text
              variant={index === reached ? 'heading' : 'body'}
              tone={index === reached ? 'default' : 'muted'}
            >
              {statusLabel(step)}
            </Text>
            {index === reached && step !== 'closed' && (
              <Text testID="service-step-now" variant="small" tone="muted">
                {t(`stylist.service.${step}`, { name, date })}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  dot: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.chip,
  },
  core: {
    width: space.sm,
    height: space.sm,
    borderRadius: radii.full,
    backgroundColor: colors.highlight,
  },
  line: { flex: 1, width: space.xxs, backgroundColor: colors.chip },
  reached: { backgroundColor: colors.control },
  texts: { flex: 1 },
  spaced: { paddingBottom: space.md },
});
