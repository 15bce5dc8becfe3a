import { Image, StyleSheet } from 'react-native';

export interface PictureProps {
  uri: string;
  fit: 'cover' | 'contain';
}

/** Fills its parent. Use Photo, which finds the address. */
export const Picture = ({ uri, fit }: PictureProps) => (
  <Image source={{ uri }} resizeMode={fit} fadeDuration={0} style={StyleSheet.absoluteFill} />
);

/** What its parent needs for the picture to follow its rounded corners. */
export const PICTURE_FRAME = { overflow: 'hidden' } as const;
