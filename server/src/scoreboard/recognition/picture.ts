import { Image } from 'paddleocr';
import sharp, { type Sharp } from 'sharp';

export interface Point {
  x: number;
  y: number;
}

/** Clockwise from the corner where reading starts. */
export type Quad = [Point, Point, Point, Point];

export interface Area {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const LONGEST_SIDE = 2000;

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function edit({ data, width, height, channels }: Image): Sharp {
  return sharp(data, { raw: { width, height, channels: channels as 1 | 3 } });
}

export async function render(pipeline: Sharp): Promise<Image> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return new Image(info.width, info.height, info.channels, data);
}

export async function decodePhoto(file: Buffer): Promise<Image> {
  return render(
    sharp(file, { autoOrient: true, failOn: 'error' })
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb'),
  );
}

export function cropArea(picture: Image, area: Area): Image {
  const within = (value: number, low: number, high: number): number =>
    Math.min(Math.max(Math.round(value), low), high);
  const x = within(area.left, 0, picture.width - 1);
  const y = within(area.top, 0, picture.height - 1);
  const width = within(area.right, x + 1, picture.width) - x;
  const height = within(area.bottom, y + 1, picture.height) - y;
  return picture.crop({ x, y, width, height });
}

/** The quad as an upright rectangle. */
export function cropQuad(picture: Image, quad: Quad): Image {
  const [a, b, c, d] = quad;
  const width = Math.floor(Math.max(distance(a, b), distance(c, d), 1));
  const crop = picture.cropRotated(quad);
  // The library takes a tall crop for vertical Chinese text, and turns it.
  return crop.width === width ? crop : crop.rotateClockwise();
}

/** Dark text on white at full contrast, from the colour channel that shows the text best. */
export async function asPrint(crop: Image): Promise<Image> {
  const channels = [0, 1, 2].map((channel) => {
    const values = crop.data.filter((_, index) => index % 3 === channel);
    const sorted = Uint8Array.from(values).sort();
    const at = (share: number): number => sorted[Math.floor(share * sorted.length)] ?? 0;
    return { values, dark: at(0.02), middle: at(0.5), light: at(0.98) };
  });
  const { values, dark, middle, light } = channels.reduce((best, next) =>
    next.light - next.dark > best.light - best.dark ? next : best,
  );
  const [ink, ground] = light - middle > middle - dark ? [light, dark] : [dark, light];
  const gain = 255 / (Math.sign(ground - ink) * Math.max(Math.abs(ground - ink), 24) || 1);
  const print = Uint8ClampedArray.from(values, (value) => 255 + (value - ground) * gain);
  return render(edit(new Image(crop.width, crop.height, 1, new Uint8Array(print.buffer))));
}
