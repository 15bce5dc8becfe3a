import { describePhotoProblem } from '#/components/capture/photo-problem';
import { usePhotoPicking } from '#/components/capture/usePhotoPicking';
import type { PhotoSource } from '#/device/types';
import { draftPhoto } from '#/state/drafts/draft';
import { useFolderPhoto } from '#/state/drafts/folder-photo';
import { useDraft, useDraftStore } from '#/state/drafts/useDrafts';
import { type Topic, topicKey } from '#/state/threads/conversations';

/** The text and the photo that wait in the composer, or why the photo picked could not be used. */
export function useMessageDraft(topic: Topic) {
  const place = { id: topicKey(topic), ownerId: topic.clientId, lookId: topic.lookId };
  const picking = usePhotoPicking();
  const { loaded, value = '', photos, keep, keepPhotos, discard } = useDraft('message', place);
  const store = useDraftStore();
  const [attached] = photos;
  const unusable = attached && describePhotoProblem(attached);

  return {
    /** Undefined while it is read from the device. */
    typed: loaded ? value : undefined,
    type: keep,
    /** For a message that could not be queued. What has been typed since stays, beneath it. */
    putBack(text: string) {
      const since = store.find({ kind: 'message', id: place.id })?.value;
      keep([text, since].filter(Boolean).join('\n'));
    },
    photo: useFolderPhoto(store.folder, attached?.file),
    preparing: !!attached?.picked,
    problem: unusable ? { message: unusable, inSettings: false } : picking.problem,
    pick(source: PhotoSource) {
      const slot = attached ?? draftPhoto();
      keep(value);
      keepPhotos([slot]);
      return picking.pickFor(slot.id, source);
    },
    dropPhoto() {
      keepPhotos([]);
      picking.dismissProblem();
    },
    discard,
  };
}
