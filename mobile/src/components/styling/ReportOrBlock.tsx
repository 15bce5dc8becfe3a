import { zodResolver } from '@hookform/resolvers/zod';
import { reportReasonSchema } from '@lookbook/core/api/safety';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { type Ref, useImperativeHandle, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { sendReport } from '#/api/safety';
import { Button } from '#/components/design-system/Button';
import { submitWith } from '#/components/design-system/form-errors';
import { FormField } from '#/components/design-system/FormField';
import { FormFooter } from '#/components/design-system/FormFooter';
import { IconButton } from '#/components/design-system/IconButton';
import { ListRow } from '#/components/design-system/ListRow';
import { ErrorNotice } from '#/components/design-system/Notice';
import { Sheet } from '#/components/design-system/Sheet';
import { Text } from '#/components/design-system/Text';
import { useOverlay } from '#/components/design-system/useOverlay';
import { newId } from '#/device/system/ids';
import { useUser } from '#/state/session/account';
import { showToast } from '#/state/session/toasts';
import { useBlock } from '#/state/styling/safety';
import { t } from '#/translations';

export interface SafetySheet {
  openAbout(messageId: string): void;
}

interface Props {
  ref?: Ref<SafetySheet>;
  userId: string;
  name: string;
  /** Their message that a report shows to the operator, usually the latest. */
  messageId?: string;
  /** For a screen's header. */
  raised?: boolean;
}

/** A button, and the sheet that it opens. */
export function ReportOrBlock({ ref, userId, name, raised, ...given }: Props) {
  const { role } = useUser();
  const sheet = useOverlay();
  const [step, setStep] = useState<'choose' | 'report' | 'block'>('choose');
  // Kept until it has arrived, so that a second try is the same report.
  const [reportId, setReportId] = useState(newId);
  const form = useForm({
    resolver: zodResolver(reportReasonSchema),
    defaultValues: { reason: '' },
  });

  // The card or thread that holds this sheet may go with the block, so the toast cannot wait for it.
  const blocking = useBlock(() => {
    sheet.close();
    showToast(t('settings.safety.blocked', { name }));
  });
  const [messageId, setMessageId] = useState<string>();
  const openAbout = (id: string | undefined) => {
    if (id !== messageId) setReportId(newId());
    setMessageId(id);
    setStep('choose');
    blocking.reset();
    sheet.open();
  };
  useImperativeHandle(ref, () => ({ openAbout }));

  const report = submitWith(form, async ({ reason }) => {
    await sendReport({ id: reportId, userId, messageId, reason });
    setReportId(newId());
    form.reset();
    sheet.closeThen(() => showToast(t('settings.safety.reported')));
  });

  const footers = {
    choose: undefined,
    report: (
      <FormFooter
        testID="report"
        label={t('settings.safety.send')}
        control={form.control}
        onSubmit={report}
      />
    ),
    block: (
      <>
        <ErrorNotice testID="block-error" error={blocking.error} />
        <Button
          testID="block-confirm"
          label={t('settings.safety.block')}
          variant="danger"
          busy={blocking.isPending}
          onPress={() => blocking.mutate(userId)}
        />
      </>
    ),
  };

  return (
    <>
      <IconButton
        testID={`safety-open-${userId}`}
        label={t('settings.safety.titles.choose', { name })}
        icon={Ellipsis}
        variant={raised ? 'raised' : 'plain'}
        onPress={() => openAbout(given.messageId)}
      />
      <Sheet
        {...sheet.props}
        testID="safety"
        title={t(`settings.safety.titles.${step}`, { name })}
        footer={footers[step]}
      >
        {step === 'choose' && (
          <View>
            <ListRow
              testID="safety-report"
              icon={Flag}
              title={t('settings.safety.report')}
              onPress={() => setStep('report')}
            />
            <ListRow
              testID="safety-block"
              icon={Ban}
              title={t('settings.safety.block')}
              danger
              last
              onPress={() => setStep('block')}
            />
          </View>
        )}
        {step === 'report' && (
          <FormField
            testID="report-reason"
            control={form.control}
            name="reason"
            label={t('settings.safety.reason')}
            hint={t(messageId ? 'settings.safety.readWithMessage' : 'settings.safety.read')}
            multiline
          />
        )}
        {step === 'block' && <Text>{t(`settings.safety.effect.${role}`)}</Text>}
      </Sheet>
    </>
  );
}
