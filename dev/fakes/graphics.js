// The package's root module needs its native half; `skia/web` is the same API on CanvasKit.
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';

const FONT_FILE_NAMES = {
  sans: 'DejaVuSans.ttf',
  sansBold: 'DejaVuSans-Bold.ttf',
  mono: 'DejaVuSansMono.ttf',
  monoBold: 'DejaVuSansMono-Bold.ttf',
};

/**
 * Creates `services.graphics` on CanvasKit, Skia's WebAssembly build.
 *
 * @param {object} options
 * @param {import('canvaskit-wasm').CanvasKit} options.canvasKit The initialised `full` build.
 * @param {(fileName: string) => Promise<Uint8Array>} options.readFont Reads a file of `dejavu-fonts-ttf/ttf`.
 */
export function createCanvasKitGraphics({ canvasKit, readFont }) {
  const skia = JsiSkApi(canvasKit);
  const typefaces = {};

  async function readTypeface(name) {
    const bytes = await readFont(FONT_FILE_NAMES[name]);
    return skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes));
  }

  return {
    skia,
    loadTypeface(name) {
      typefaces[name] ??= readTypeface(name);
      return typefaces[name];
    },
  };
}
