import { median, sum } from './numbers';
import { distance, type Point, type Quad } from './picture';

/** Lines that are parallel on the board and meet somewhere in the photo. */
interface Fan {
  slope: number;
  spread: number;
}

/** Where the fan's line through a point crosses x = 0. */
function offsetOf({ slope, spread }: Fan, { x, y }: Point): number {
  return (y - slope * x) / (1 + spread * x);
}

function between(a: Point, b: Point, share = 0.5): Point {
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

/** A box's centre or, for a column of digits taken as one tall word, its first and last digit. */
function digitCentres([a, b, c, d]: Quad, height: number): Point[] {
  const [top, bottom] = [between(a, b), between(c, d)];
  const share = height / 2 / distance(top, bottom);
  if (share > 0.3) return [between(top, bottom)];
  return [between(top, bottom, share), between(bottom, top, share)];
}

function swap({ x, y }: Point): Point {
  return { x: y, y: x };
}

/** How many pairs of points share a line of the fan. */
function alignment(fan: Fan, points: Point[], tolerance: number): number {
  const offsets = Float64Array.from(points, (point) => offsetOf(fan, point) / tolerance).sort();
  let pairs = 0;
  offsets.forEach((offset, index) => {
    for (let next = index + 1; (offsets[next] ?? Infinity) - offset < 1; next++) {
      pairs += 1 - ((offsets[next] ?? 0) - offset) ** 2;
    }
  });
  return pairs;
}

function bestFan(slopes: number, spreads: number, score: (fan: Fan) => number): Fan {
  const STEPS = 40;
  let best = { fan: { slope: 0, spread: 0 }, score: 0 };
  for (let i = -STEPS; i <= STEPS; i++) {
    for (let j = -STEPS; j <= STEPS; j++) {
      const fan = { slope: (slopes * i) / STEPS, spread: (spreads * j) / STEPS };
      // Where the text does not decide, the picture is left as it is.
      const value = score(fan) * (1 - (0.04 * (i * i + j * j)) / STEPS ** 2);
      if (value > best.score) best = { fan, score: value };
    }
  }
  return best.fan;
}

/**
 * The part of the photo that holds the text, with sides along its rows and columns. Under
 * perspective a time can stand level with the next lane's name, so rows are never told by height
 * in the photo. `boxes` start at the corner where reading starts.
 */
export function textOutline(boxes: Quad[]): Quad {
  const long = boxes.filter(([a, b, , d]) => distance(a, b) > 1.5 * distance(a, d));
  const guides = long.length > 0 ? long : boxes;
  const height = median(guides.map(([a, , , d]) => distance(a, d)));
  const angle = Math.atan2(
    sum(guides.map(([a, b]) => b.y - a.y)),
    sum(guides.map(([a, b]) => b.x - a.x)),
  );
  const centre = {
    x: sum(guides.flat().map(({ x }) => x)) / guides.length / 4,
    y: sum(guides.flat().map(({ y }) => y)) / guides.length / 4,
  };
  const turn = ({ x, y }: Point, by: number): Point => ({
    x: x * Math.cos(by) - y * Math.sin(by),
    y: x * Math.sin(by) + y * Math.cos(by),
  });
  const level = ({ x, y }: Point): Point => turn({ x: x - centre.x, y: y - centre.y }, -angle);

  const corners = boxes.flat().map(level);
  const reach = Math.max(...corners.map(({ x, y }) => Math.hypot(x, y)));
  const starts = guides.map(([a, , , d]) => level(between(a, d)));
  const ends = guides.map(([, b, c]) => level(between(b, c)));
  const middles = boxes.flatMap((box) => digitCentres(box, height)).map(level);
  const rowPoints = [...starts, ...ends, ...middles];
  const rows = bestFan(0.12, 0.4 / reach, (fan) => {
    // A fan that joins each time to the next lane lines up nearly as much, but crosses the words.
    const along = starts.map((start, index) =>
      alignment(fan, [start, ends[index] ?? start], height * 0.2),
    );
    return alignment(fan, rowPoints, height * 0.3) + 3 * sum(along);
  });
  const edges = [starts.map(swap), ends.map(swap), middles.map(swap)];
  const columns = bestFan(0.3, 0.3 / reach, (fan) =>
    sum(edges.map((edge) => alignment(fan, edge, height * 0.3))),
  );

  const range = (offsets: number[], margin: number): [number, number] => [
    Math.min(...offsets) - margin,
    Math.max(...offsets) + margin,
  ];
  const [top, bottom] = range(
    corners.map((corner) => offsetOf(rows, corner)),
    1.5 * height,
  );
  // Wide enough to take in a column of lone digits that the first look missed.
  const [left, right] = range(
    corners.map((corner) => offsetOf(columns, swap(corner))),
    3 * height,
  );
  const crossing = (column: number, row: number): Point => {
    const rise = rows.slope + rows.spread * row;
    const lean = columns.slope + columns.spread * column;
    const x = (column + lean * row) / (1 - lean * rise);
    const point = turn({ x, y: row + rise * x }, angle);
    return { x: point.x + centre.x, y: point.y + centre.y };
  };
  return [
    crossing(left, top),
    crossing(right, top),
    crossing(right, bottom),
    crossing(left, bottom),
  ];
}
