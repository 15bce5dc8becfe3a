import { useTranslation } from 'react-i18next';
import { LookGrid } from '../../components/LookGrid';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { useLookbook } from '../../stores/lookbook';

export function LookbookScreen({ navigation }: ScreenProps<'Lookbook'>) {
  const { t } = useTranslation();
  const { looks } = useLookbook();
  return (
    <Screen testID="lookbook" title={t('menu.Lookbook')} scroll={false}>
      <LookGrid
        testID="lookbook-grid"
        looks={looks}
        onPress={look => navigation.navigate('LookDetail', { lookId: look.id })}
      />
    </Screen>
  );
}
