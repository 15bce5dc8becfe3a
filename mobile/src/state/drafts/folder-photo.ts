import { useEffect, useState } from 'react';
import { logAs } from '#/device/system/log';
import type { PhotoFolder, PreparedPhoto } from '#/device/types';

/** A file of one of the device's folders, once it is found. */
export function useFolderPhoto(
  folder: PhotoFolder | undefined,
  file: string | null | undefined,
): PreparedPhoto | undefined {
  const [found, setFound] = useState<{ file: string; photo: PreparedPhoto }>();
  useEffect(() => {
    if (!file) return;
    let wanted = true;
    folder
      ?.uri(file)
      .then(uri => wanted && uri && setFound({ file, photo: { uri } }), logAs('drafts.findPhoto'));
    return () => {
      wanted = false;
    };
  }, [folder, file]);
  // A recycled tile must not show the photo that it held before.
  return found && found.file === file ? found.photo : undefined;
}
