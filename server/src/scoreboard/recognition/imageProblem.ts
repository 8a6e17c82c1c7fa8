import sharp from 'sharp';

const MOST_MEGAPIXELS = 64;
const SHORTEST_SIDE = 64;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif'];
const USE_A_PHOTO = 'Use a JPEG, PNG, WebP or AVIF photo.';

/** SVG is told by its first bytes, because asking sharp would parse the whole document. */
function isMarkupOrGzip(image: Buffer): boolean {
  return image[0] === 0x1f || /^\s*</.test(image.toString('utf8', 0, 1024));
}

/** Why a file cannot be read as a photo, or undefined when it can. Only its header is decoded. */
export async function imageProblem(image: Buffer): Promise<string | undefined> {
  const notAPhoto = `That file is not a photo. ${USE_A_PHOTO}`;
  if (image.length === 0 || isMarkupOrGzip(image)) return notAPhoto;
  const header = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (!header) return notAPhoto;

  const { format, compression, width, height } = header;
  if (compression === 'hevc') return `HEIC pictures cannot be read. ${USE_A_PHOTO}`;
  if (!PHOTO_FORMATS.includes(format)) {
    return `${format.toUpperCase()} pictures cannot be read. ${USE_A_PHOTO}`;
  }
  if (width * height > MOST_MEGAPIXELS * 1e6) {
    return `That photo is too large (${width} × ${height}). The limit is ${MOST_MEGAPIXELS} megapixels.`;
  }
  if (Math.min(width, height) < SHORTEST_SIDE) {
    return `That photo is too small to read (${width} × ${height}).`;
  }
  return undefined;
}
