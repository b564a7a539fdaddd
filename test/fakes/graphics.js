import { readFile } from 'node:fs/promises';
import initCanvasKit from 'canvaskit-wasm/full';
import { createCanvasKitGraphics } from '../../dev/fakes/graphics';

let graphicsPromise;

async function createGraphics() {
  return createCanvasKitGraphics({
    canvasKit: await initCanvasKit(),
    readFont: fileName =>
      readFile(require.resolve(`dejavu-fonts-ttf/ttf/${fileName}`)),
  });
}

/** Resolves with `services.graphics` for Node. CanvasKit is loaded once per test file. */
export function loadGraphics() {
  graphicsPromise ??= createGraphics();
  return graphicsPromise;
}
