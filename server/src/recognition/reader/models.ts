import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';
import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

/** Both models take a square of this many pixels, as RGB from 0 to 1. */
export const SIDE = 256;

/** Resolves with the model's outputs, in the order in which its file lists them. */
export type Model = (pixels: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>;

export interface Models {
  /** A rough mask of the people in a whole frame. */
  segmenter: Model;
  /** The landmarks and a fine mask of one body that roughly fills the square. */
  pose: Model;
}

/** LiteRT expects a web worker, whose scripts share one global scope. */
function importScripts(path: string): void {
  const source = `${readFileSync(path, 'utf8')}\nglobalThis.ModuleFactory = ModuleFactory;`;
  const script = compileFunction(source, ['require', '__dirname', '__filename']);
  Reflect.apply(script, undefined, [createRequire(path), dirname(path), path]);
}

async function compile(path: string): Promise<Model> {
  const model = await loadAndCompile(readFileSync(path), { accelerator: 'wasm' });
  return async pixels => {
    const input = new Tensor(pixels, [1, SIDE, SIDE, 3]);
    const outputs = await model.run(input).finally(() => input.delete());
    return outputs.map(output => {
      const values = output.toTypedArray() as Float32Array;
      output.delete();
      return values;
    });
  };
}

/** From the folder that the build copies them to. Changes the global scope of the process. */
export async function loadModels(folder: string): Promise<Models> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  await loadLiteRt(join(folder, 'litert_wasm_compat_internal.js'));
  return {
    segmenter: await compile(join(folder, 'selfie_segmentation.tflite')),
    pose: await compile(join(folder, 'pose_landmark_full.tflite')),
  };
}
