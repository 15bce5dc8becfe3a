import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Implemented by PhotoEncoderModule.kt. Codegen needs the name `Spec` and a default export. */
export interface Spec extends TurboModule {
  encodeJpeg(
    path: string,
    longEdge: number,
    quality: number,
  ): Promise<{ uri: string; bytes: number }>;
  /** Turns it clockwise, then keeps that rectangle, in pixels of the turned photo. */
  cutJpeg(
    path: string,
    quarterTurns: number,
    x: number,
    y: number,
    width: number,
    height: number,
  ): Promise<{ uri: string; bytes: number }>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PhotoEncoderAndroid');
