import type { Image } from 'paddleocr';

import type { Models } from './models';
import { bestBy, median, sum } from './numbers';
import { textOutline } from './perspective';
import { asPrint, cropQuad, distance, type Quad } from './picture';

const FIRST_LOOK_SIDE = 800;
const SAMPLES = 6;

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

/** How many quarter turns the text lies from upright: the way in which most of it can be read. */
async function quarterTurns(models: Models, photo: Image, boxes: Quad[]): Promise<number> {
  const legible = [0, 0, 0, 0];
  const oddness = (box: Quad): number => Math.abs(Math.log(elongation(box) / 5));
  for (const box of boxes.toSorted((a, b) => oddness(a) - oddness(b)).slice(0, SAMPLES)) {
    for (const quarters of length(box) > thickness(box) ? [0, 2] : [1, 3]) {
      const crop = await asPrint(cropQuad(photo, turned(box, quarters)));
      const letters = await models.read(crop, { blur: 1 });
      const score = sum(letters.map(({ confidence }) => confidence ** 4));
      legible[quarters] = (legible[quarters] ?? 0) + score;
    }
  }
  // Seven-segment digits read nearly as well upside down, and most photos are upright.
  return bestBy([0, 1, 2, 3], (turns) => (legible[turns] ?? 0) * (turns === 0 ? 1.2 : 1)) ?? 0;
}

/** The photo's text as if seen upright and head-on, or undefined when it has none. */
export async function flatten(
  models: Models,
  photo: Image,
): Promise<{ picture: Image; textHeight: number } | undefined> {
  const found = await models.detect(photo, FIRST_LOOK_SIDE);
  if (found.length === 0) return undefined;
  const quarters = await quarterTurns(models, photo, found);
  const boxes = found.map((box) => turned(box, quarters));
  return {
    picture: cropQuad(photo, textOutline(boxes)),
    textHeight: median(boxes.map((box) => Math.min(length(box), thickness(box)))),
  };
}
