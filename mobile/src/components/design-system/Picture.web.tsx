import type { PictureProps } from './Picture';

// Without pointer events, a long press selects the tile and does not open the browser's menu.
const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  borderRadius: 'inherit',
  pointerEvents: 'none',
} as const;

/** react-native-web's Image loads each photo twice and renders three times; a grid feels that. */
export const Picture = ({ uri, fit }: PictureProps) => (
  <img src={uri} alt="" decoding="async" style={{ ...FILL, objectFit: fit }} />
);

/** The picture rounds its own corners, which is cheaper to paint than a frame that clips it. */
export const PICTURE_FRAME = {};
