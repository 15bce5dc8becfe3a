import type { LookKind } from '@lookbook/core/looks/tags';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import { DraftPicture } from '#/components/capture/DraftPicture';
import { describePhotoProblem } from '#/components/capture/photo-problem';
import { PickNotice } from '#/components/capture/PickNotice';
import { usePhotoPicking } from '#/components/capture/usePhotoPicking';
import { Button } from '#/components/design-system/Button';
import { Notice } from '#/components/design-system/Notice';
import { TightText } from '#/components/design-system/text-scale';
import { type DraftPhoto, isUnusable } from '#/state/drafts/draft';
import type { PhotoRef } from '#/state/lookbook/lookbook';
import { space } from '#/theme';
import { t } from '#/translations';
import { KindControl } from './KindControl';

interface Props {
  testID: string;
  photo: DraftPhoto;
  /** The photo that an edited Look has now. */
  saved?: PhotoRef;
  kind: LookKind;
  onKindChange: (kind: LookKind) => void;
}

/** The photo beside its controls, which leaves the tags on the first screenful. */
export function PhotoPanel({ testID, photo, saved, kind, onKindChange }: Props) {
  const { pickFor, problem } = usePhotoPicking();
  const hasPhoto = !!saved || !isUnusable(photo);
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <DraftPicture
          {...{ photo, saved }}
          testID={`${testID}-photo`}
          label={t('capture.photo.label')}
          fit="contain"
          style={styles.photo}
        />
        <View style={styles.controls}>
          <KindControl testID={`${testID}-kind`} value={kind} onChange={onKindChange} />
          <TightText>
            <View style={styles.sources}>
              <Button
                testID={`${testID}-camera`}
                label={t(hasPhoto ? 'capture.photo.retake' : 'capture.photo.take')}
                icon={Camera}
                variant="outline"
                compact
                onPress={() => void pickFor(photo.id, kind)}
              />
              <Button
                testID={`${testID}-library`}
                label={t(hasPhoto ? 'capture.photo.replace' : 'capture.photo.choose')}
                icon={Images}
                variant="outline"
                compact
                onPress={() => void pickFor(photo.id, 'library')}
              />
            </View>
          </TightText>
        </View>
      </View>
      <Notice testID="photo-problem" message={describePhotoProblem(photo)} danger />
      <PickNotice problem={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md },
  row: { flexDirection: 'row', gap: space.md },
  photo: { width: '44%', alignSelf: 'flex-start' },
  controls: { flex: 1, justifyContent: 'space-between', gap: space.sm },
  sources: { gap: space.sm },
});
