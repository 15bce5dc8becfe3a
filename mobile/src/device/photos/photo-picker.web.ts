import { holdBlob } from '#/device/storage/blob-urls.web';
import type { PickOutcome, PickRequest } from '#/device/types';

const CAMERAS = { selfie: 'user', flatlay: 'environment' };

function chooseFiles({ source, limit }: PickRequest): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  if (source === 'library') {
    // Desktop systems do not all count HEIC among images.
    input.accept = 'image/*,.heic,.heif';
    input.multiple = limit > 1;
  } else {
    input.accept = 'image/*';
    input.setAttribute('capture', CAMERAS[source]);
  }
  return new Promise(resolve => {
    const finish = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events to an input outside the document.
    document.body.append(input);
    input.click();
  });
}

export async function pickPhotos(request: PickRequest): Promise<PickOutcome> {
  const files = await chooseFiles(request);
  const leftOut = files.splice(request.limit).length;
  const [first, ...rest] = files.map(file => ({ uri: holdBlob(file), name: file.name }));
  return first
    ? { status: 'picked', photos: [first, ...rest], leftOut }
    : { status: 'cancelled', mayBeDenied: false };
}
