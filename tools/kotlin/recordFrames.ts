import path from "node:path";

import { runSceneProgram, type SceneRequest } from "./sceneProgram";

/** `pixels` are unpremultiplied ARGB integers, row by row. */
export type RecordedTexture = { width: number; height: number; pixels: number[] };

/** The arguments of one `Canvas.drawVertices` call. `alpha` is the paint's, 0 to 255. */
type DrawCall = {
  textureIndex: number;
  alpha: number;
  positions: number[];
  textureCoordinates: number[];
  indices: number[];
};

/** `frames` has one entry for each requested phase. */
export type Recording = { textures: RecordedTexture[]; frames: DrawCall[][] };

/** Returns the draw calls that the Kotlin core emits for each request. */
export function recordFrames(requests: SceneRequest[]): Recording[] {
  return runSceneProgram([path.join(__dirname, "RecordFrames.kt")], requests);
}
