import { loadData, Skia } from '@shopify/react-native-skia';

const FONT_ASSETS = {
  sans: require('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
  sansBold: require('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
  mono: require('dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf'),
  monoBold: require('dejavu-fonts-ttf/ttf/DejaVuSansMono-Bold.ttf'),
};

const typefaces = {};

async function readTypeface(name) {
  const typeface = await loadData(FONT_ASSETS[name], data =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) {
    throw new Error(`Could not decode typeface ${name}`);
  }
  return typeface;
}

export const graphics = {
  skia: Skia,
  async loadTypeface(name) {
    typefaces[name] ??= await readTypeface(name);
    return typefaces[name];
  },
};
