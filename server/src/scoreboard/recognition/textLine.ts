import { Image } from 'paddleocr';

import { edit, render } from './picture';

/** One way of showing a crop to the model. */
export interface Look {
  /** Widens the letters, which parts narrow and crowded digits. */
  stretch?: number;
  /** In pixels of the finished line. Joins the dots and segments of a lit board. */
  blur: number;
}

const LINE_HEIGHT = 48;
const WIDEST_LINE = 1600;
/** Below this, a crop is empty, and full contrast would make letters of its noise. */
const LEAST_CONTRAST = 24;
const UNLIT_SHARE = 0.12;

/** Dark on white at full contrast, from the colour channel that shows the text best. */
function asPrint(crop: Image): Image {
  const channels = [0, 1, 2].map((channel) => {
    const values = crop.data.filter((_, index) => index % 3 === channel);
    const sorted = Uint8Array.from(values).sort();
    const at = (share: number): number => sorted[Math.floor(share * sorted.length)] ?? 0;
    return { values, dark: at(0.02), middle: at(0.5), light: at(0.98) };
  });
  const { values, dark, middle, light } = channels.reduce((best, next) =>
    next.light - next.dark > best.light - best.dark ? next : best,
  );
  const isLit = light - middle > middle - dark;
  // Unlit segments show faintly, and the model would read each as an 8.
  const floor = middle + (light - middle) * UNLIT_SHARE;
  const gain = 255 / Math.max(light - (isLit ? floor : dark), LEAST_CONTRAST);
  const print = new Uint8ClampedArray(crop.data.length);
  values.forEach((value, pixel) => {
    const ink = isLit ? value - floor : light - value;
    print.fill(255 - ink * gain, pixel * 3, pixel * 3 + 3);
  });
  return new Image(crop.width, crop.height, 3, new Uint8Array(print.buffer));
}

/** A crop as the model reads best: 48 pixels high, and like print whatever the board's colours. */
export async function toTextLine(crop: Image, { stretch = 1, blur }: Look): Promise<Image> {
  const natural = (crop.width / crop.height) * LINE_HEIGHT * stretch;
  const width = Math.min(WIDEST_LINE, Math.max(2, Math.round(natural / 8)) * 8);
  const resized = edit(crop).resize(width, LINE_HEIGHT, { fit: 'fill' });
  return asPrint(
    await render(blur > 0 ? resized.blur({ sigma: blur, minAmplitude: 0.05 }) : resized),
  );
}
