import { cluster, median } from './numbers';
import { type Area, distance, type Quad } from './picture';

function bounds(quad: Quad): Area {
  const [xs, ys] = [quad.map(({ x }) => x), quad.map(({ y }) => y)];
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

const heightOf = ({ top, bottom }: Area): number => bottom - top;
const widthOf = ({ left, right }: Area): number => right - left;
const middleOf = ({ top, bottom }: Area): number => (top + bottom) / 2;

/** Joins near neighbours, since the detector breaks `1:05.32` at the colon. */
function joined(cells: Area[], gap: number): Area[] {
  const result: Area[] = [];
  for (const cell of cells.toSorted((a, b) => a.left - b.left)) {
    const last = result.at(-1);
    if (!last || cell.left - last.right > gap) {
      result.push({ ...cell });
    } else {
      if (widthOf(cell) > widthOf(last))
        Object.assign(last, { top: cell.top, bottom: cell.bottom });
      last.right = Math.max(last.right, cell.right);
    }
  }
  return result;
}

/**
 * Lines of places to read, from the boxes found in a flattened picture. The detector misses lone
 * digits or takes a column of them for one tall word, so each line is also read wherever another
 * line has a lone digit.
 */
export function cellsByLine(boxes: Quad[]): Area[][] {
  // A word that still slopes is on a row that may not be level with its lane.
  const isLevel = ([a, b, , d]: Quad): boolean =>
    distance(a, b) < 2 * distance(a, d) || Math.abs(b.y - a.y) < 0.12 * distance(a, b);
  const areas = boxes.filter(isLevel).map(bounds);
  const wide = areas.filter((area) => widthOf(area) > 1.4 * heightOf(area));
  const height = median(wide.map(heightOf));
  const narrow = areas.filter((area) => !wide.includes(area) && widthOf(area) < 2 * height);
  const digitColumns = cluster(narrow, ({ left, right }) => (left + right) / 2, height / 2).map(
    (column) => ({
      left: median(column.map(({ left }) => left)) - height * 0.15,
      right: median(column.map(({ right }) => right)) + height * 0.15,
    }),
  );

  // Rows that have run together would pair a name with another swimmer's time.
  const lines = cluster(wide, middleOf, height * 0.35).filter(
    (line) => Math.max(...line.map(middleOf)) - Math.min(...line.map(middleOf)) < height * 0.9,
  );
  return lines.map((line) => {
    const top = median(line.map((area) => area.top));
    const bottom = median(line.map((area) => area.bottom));
    const middle = (top + bottom) / 2;
    const onLine = narrow
      .filter((area) => area.top < middle && middle < area.bottom)
      .map(({ left, right }) => ({ left, right, top, bottom }));
    const digits = digitColumns
      .filter(({ left, right }) =>
        line.every((area) => (left + right) / 2 < area.left || area.right < (left + right) / 2),
      )
      .map((column) => ({ ...column, top, bottom }));
    return joined([...line, ...onLine, ...digits], height * 0.2);
  });
}
