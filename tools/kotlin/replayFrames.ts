import type { Canvas, CanvasKit, Shader, Surface } from "canvaskit-wasm";

import type { RecordedTexture, Recording } from "./recordFrames";

export type FrameRenderer = (canvas: Canvas, frameIndex: number) => void;

export function createRasterSurface(canvasKit: CanvasKit, width: number, height: number): Surface {
  const surface = canvasKit.MakeSurface(width, height);
  if (surface === null) throw new Error(`Cannot create a surface of ${width}×${height} pixels`);
  return surface;
}

/** Creates the equivalent of the `BitmapShader` in AndroidMeshCanvas.kt. */
export function createTextureShader(canvasKit: CanvasKit, texture: RecordedTexture): Shader {
  const { AlphaType, ColorSpace, ColorType, FilterMode, MipmapMode, TileMode } = canvasKit;
  const { width, height, pixels } = texture;
  // A surface premultiplies the pixels before they are filtered, as Android's Bitmap does.
  const surface = createRasterSurface(canvasKit, width, height);
  const bytes = new Uint8Array(Int32Array.from(pixels).buffer);
  surface
    .getCanvas()
    .writePixels(
      bytes,
      width,
      height,
      0,
      0,
      AlphaType.Unpremul,
      ColorType.BGRA_8888,
      ColorSpace.SRGB,
    );
  return surface
    .makeImageSnapshot()
    .makeShaderOptions(TileMode.Repeat, TileMode.Clamp, FilterMode.Linear, MipmapMode.None);
}

/** Issues the draw calls of `recording` as AndroidMeshCanvas.kt does, copying the arrays on each. */
export function createReplayRenderer(canvasKit: CanvasKit, recording: Recording): FrameRenderer {
  const paints = recording.textures.map((texture) => {
    const paint = new canvasKit.Paint();
    paint.setShader(createTextureShader(canvasKit, texture));
    return paint;
  });
  return (canvas, frameIndex) => {
    for (const drawCall of recording.frames[frameIndex]) {
      const { textureIndex, alpha, positions, textureCoordinates, indices } = drawCall;
      const mode = canvasKit.VertexMode.Triangles;
      const vertices = canvasKit.MakeVertices(mode, positions, textureCoordinates, null, indices);
      paints[textureIndex].setAlphaf(alpha / 255);
      canvas.drawVertices(vertices, canvasKit.BlendMode.Modulate, paints[textureIndex]);
      vertices.delete();
    }
  };
}

/** Returns the premultiplied RGBA bytes of the top left `width` by `height` pixels of `canvas`. */
export function readPixels(
  canvasKit: CanvasKit,
  canvas: Canvas,
  width: number,
  height: number,
): Uint8Array {
  const pixels = canvas.readPixels(0, 0, {
    width,
    height,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Premul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  });
  if (!(pixels instanceof Uint8Array)) throw new Error(`Cannot read ${width}×${height} pixels`);
  return pixels;
}
