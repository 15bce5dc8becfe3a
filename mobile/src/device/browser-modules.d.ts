// Vite's own kinds of import, and the parts that we use of libraries without types.

declare module '*?worker' {
  const FetchedWorker: new () => Worker;
  export default FetchedWorker;
}

declare module '*?worker&inline' {
  export { default } from '*?worker';
}

declare module '*?url&inline' {
  const dataUrl: string;
  export default dataUrl;
}

declare module 'pdfjs-dist/legacy/image_decoders/pdf.image_decoders.mjs' {
  export class JpegImage {
    width: number;
    height: number;
    parse(bytes: Uint8Array): void;
    getData(wanted: { width: number; height: number; isSourcePDF: boolean }): Uint8ClampedArray;
  }
}

declare module 'jscolorengine' {
  export const eIntent: { perceptual: number };
  export class Profile {
    loaded: boolean;
    outputChannels: number;
    loadBinary(bytes: Uint8Array): void;
  }
  export class Transform {
    constructor(options: { buildLut: boolean; dataFormat: 'int8' });
    create(from: Profile, to: '*srgb', intent: number): void;
    array(pixels: Uint8ClampedArray, hasAlpha: boolean, wantsAlpha: boolean): ImageData['data'];
  }
}

declare module 'react-native-web' {
  export { Text, View } from 'react-native';
  export function StyleSheet(styles: unknown[]): [string, import('react').CSSProperties | null];
}
