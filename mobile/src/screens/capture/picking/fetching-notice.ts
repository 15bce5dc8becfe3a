import Toast from 'react-native-toast-message';
import { hideToast } from '../../../components/toast';
import { t } from '../../../translations';

/**
 * A phone's picker closes before it has copied the photos, which for a large batch or one in the
 * cloud takes a while. This notice waits beneath the picker, and shows for just that time.
 */
export function withFetchingNotice<Result>(picking: Promise<Result>): Promise<Result> {
  Toast.show({ text1: t('capture.picker.fetching'), autoHide: false, props: { actions: [] } });
  return picking.finally(hideToast);
}
