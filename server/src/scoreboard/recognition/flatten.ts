import type { Image } from 'paddleocr';

import type { Models } from './models';
import { median, sum } from './numbers';
import { textOutline } from './perspective';
import { cropQuad, distance, edit, render, type Quad } from './picture';

/** The text height, in pixels, at which the detector sees words and lone digits best. */
const DETECTED_HEIGHT = 32;
const LONGEST_DETECTED_SIDE = 1440;
const SAMPLES = 6;
const BLURS = [0, 1.2, 1.8, 2.5];

interface FlatBoard {
  picture: Image;
  boxes: Quad[];
  /** The blur at which its text reads best. */
  blur: number;
}

function turned(quad: Quad, quarters: number): Quad {
  return [...quad.slice(quarters), ...quad.slice(0, quarters)] as Quad;
}

function length([a, b]: Quad): number {
  return distance(a, b);
}

function thickness([a, , , d]: Quad): number {
  return distance(a, d);
}

function elongation(quad: Quad): number {
  return Math.max(length(quad) / thickness(quad), thickness(quad) / length(quad));
}

/** A few boxes of about a word's shape, to try settings on. */
function samples(boxes: Quad[]): Quad[] {
  const oddness = (box: Quad): number => Math.abs(Math.log(elongation(box) / 4.5));
  return boxes.toSorted((a, b) => oddness(a) - oddness(b)).slice(0, SAMPLES);
}

/** Roughly, how many letters the model is sure of in these boxes. */
async function legibility(
  models: Models,
  photo: Image,
  boxes: Quad[],
  blur: number,
): Promise<number> {
  let total = 0;
  for (const box of boxes.filter((each) => length(each) > thickness(each))) {
    const letters = await models.read(cropQuad(photo, box), { blur });
    total += sum(letters.map(({ text, confidence }) => (text === ' ' ? 0 : confidence ** 6)));
  }
  return total;
}

/** How many quarter turns the text lies from upright: the way in which most of it can be read. */
async function quarterTurns(models: Models, photo: Image, boxes: Quad[]): Promise<number> {
  const scores: number[] = [];
  for (const quarters of [0, 1, 2, 3]) {
    const tried = boxes.map((box) => turned(box, quarters));
    // Seven-segment digits read nearly as well upside down, and most photos are upright.
    scores.push((await legibility(models, photo, tried, 1.8)) * (quarters === 0 ? 1.15 : 1));
  }
  return scores.indexOf(Math.max(...scores));
}

/** Print reads best sharp, and a board of dots only once the dots have run together. */
async function clearestBlur(models: Models, photo: Image, boxes: Quad[]): Promise<number> {
  const scores: number[] = [];
  for (const blur of BLURS) scores.push(await legibility(models, photo, boxes, blur));
  return BLURS[scores.findIndex((score) => score >= Math.max(...scores) * 0.98)] ?? 0;
}

function textHeight(boxes: Quad[]): number {
  return median(boxes.map((box) => Math.min(length(box), thickness(box))));
}

/** The detector is at home with print, and sees the dots of a lit board only in the negative. */
async function findText(
  models: Models,
  picture: Image,
  side: number,
  negativeSide: number,
): Promise<Quad[]> {
  const plain = await models.detect(picture, side);
  const negative = await models.detect(await render(edit(picture).negate()), negativeSide);
  const amount = (boxes: Quad[]): number =>
    sum(
      boxes
        .filter((box) => elongation(box) > 1.5)
        .map((box) => Math.max(length(box), thickness(box))),
    );
  return amount(negative) > amount(plain) ? negative : plain;
}

async function straighten(
  models: Models,
  source: Image,
  boxes: Quad[],
  outline: Quad,
): Promise<Omit<FlatBoard, 'blur'>> {
  const picture = cropQuad(source, outline);
  const ideal = (Math.max(picture.width, picture.height) * DETECTED_HEIGHT) / textHeight(boxes);
  const side = Math.min(ideal, LONGEST_DETECTED_SIDE);
  return { picture, boxes: await findText(models, picture, side, side * 0.75) };
}

/** The photo's text as if seen upright and head-on, or undefined when it has none. */
export async function flatten(models: Models, photo: Image): Promise<FlatBoard | undefined> {
  const found = await findText(models, photo, 960, 576);
  if (found.length === 0) return undefined;
  const quarters = await quarterTurns(models, photo, samples(found));
  const upright = found.map((box) => turned(box, quarters));
  let flat = await straighten(models, photo, upright, textOutline(upright));
  if (flat.boxes.length === 0) return undefined;

  // The closer look finds small print that the first one ran together, and may show rows still askew.
  const outline = textOutline(flat.boxes);
  const [a, b, c, d] = outline;
  if (Math.max(Math.abs(a.y - b.y), Math.abs(c.y - d.y)) > textHeight(flat.boxes) * 0.6) {
    flat = await straighten(models, flat.picture, flat.boxes, outline);
  }
  return { ...flat, blur: await clearestBlur(models, flat.picture, samples(flat.boxes)) };
}
