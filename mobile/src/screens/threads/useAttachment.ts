import { useEffect, useState } from 'react';
import { PhotoError, preparePhoto, releasePhoto } from '../../device/prepare-photo';
import type { PhotoSource, PreparedPhoto } from '../../device/types';
import { describePhotoProblem } from '../capture/picking/photo-problem';
import { usePhotoPicking } from '../capture/picking/usePhotoPicking';

/** The photo that waits in the composer, or why the one picked could not be used. */
export function useAttachment() {
  const picking = usePhotoPicking();
  const [photo, setPhoto] = useState<PreparedPhoto>();
  const [preparing, setPreparing] = useState(false);
  const [unusable, setUnusable] = useState<string>();

  useEffect(() => photo && (() => releasePhoto(photo)), [photo]);

  async function pick(source: PhotoSource) {
    setUnusable(undefined);
    const [picked] = await picking.pick(source, 1);
    if (!picked) return;
    setPreparing(true);
    try {
      setPhoto(await preparePhoto(picked));
    } catch (error) {
      const problem = error instanceof PhotoError ? error.problem : 'unreadable';
      setUnusable(describePhotoProblem({ problem, name: picked.name }));
    } finally {
      setPreparing(false);
    }
  }

  function clear() {
    setPhoto(undefined);
    setUnusable(undefined);
    picking.dismissProblem();
  }

  const problem = unusable ? { message: unusable, inSettings: false } : picking.problem;
  return { photo, preparing, problem, pick, clear };
}
