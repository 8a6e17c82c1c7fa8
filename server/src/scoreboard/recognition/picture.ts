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
  return sharp(data, { raw: { width, height, channels: channels as 3 } });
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
