import type { BoardRow } from '../api/replies';

/** One of the user's own swimmers, with the lane of their entry in this event, if known. */
export interface BoardCandidate {
  id: string;
  name: string;
  lane?: number;
}

/** A `linked` row is the swimmer's by name. A `suggested` one waits for the user to agree. */
interface RowMatch {
  swimmerId: string;
  status: 'linked' | 'suggested';
}

/** How well a name on the board fits a swimmer's. */
const FIT = { none: 0, hint: 1, partOfName: 2, withInitial: 3, whole: 4 };

const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const SPELT_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

function respell(text: string, spellings: Record<string, string>): string {
  return text.replace(/./gu, (letter) => spellings[letter] ?? letter);
}

/** Lower-case words without accents. A capital inside a word marks a dropped space. */
function nameParts(name: string, spellings: Record<string, string> = {}): string[] {
  const spaced = name
    .normalize('NFC')
    .replace(/['’`]/g, '')
    .replace(/(\p{Ll}{2})(\p{Lu})|(\p{Lu}{2})(\p{Lu}\p{Ll})/gu, '$1$3 $2$4');
  return respell(respell(spaced.toLowerCase(), spellings), PLAIN_SPELLINGS)
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .split(/[^\p{L}-]+/u)
    .map((part) => part.replace(/-/g, ''))
    .filter((part) => part !== '');
}

function fitOfParts(shown: string[], known: string[]): number {
  const board = shown.join('');
  const isEitherOrder = (given: string, family: string): boolean =>
    board === given + family || board === family + given;
  const [first, last] = [known[0], known.at(-1)];
  if (board === '' || first === undefined || last === undefined) return FIT.none;

  if (known.length === 1) {
    if (board === first || shown.includes(first)) return FIT.partOfName;
    // "MIAROSSI" may be Mia, but so may "MIANO".
    const isAtAnEnd = first.length > 2 && (board.startsWith(first) || board.endsWith(first));
    return isAtAnEnd ? FIT.hint : FIT.none;
  }

  const families = known.slice(1).map((_, index) => known.slice(index + 1).join(''));
  const whole = known.join('');
  const isWhole = families.some(
    (family) =>
      isEitherOrder(whole.slice(0, -family.length), family) || isEitherOrder(first, family),
  );
  if (isWhole || known.every((part) => shown.includes(part))) return FIT.whole;

  const initial = first.charAt(0);
  // "MARIA" is not "Aria, M": without a space, only a long family name rules out such chance.
  const hasInitial = families.some(
    (family) => isEitherOrder(initial, family) && (shown.length > 1 || family.length > 4),
  );
  if (hasInitial) return FIT.withInitial;
  if (last.length === 1 && shown.includes(first)) {
    const fitsInitial = shown.some((part) => part !== first && part.startsWith(last));
    if (fitsInitial) return FIT.withInitial;
  }
  const isCutShort = (family: string): boolean =>
    board.length >= family.length &&
    ((family + first).startsWith(board) || (first + family).startsWith(board));
  return board === first || families.some(isCutShort) ? FIT.hint : FIT.none;
}

function givenNameFirst(name: string): string {
  return name.split(',').reverse().join(' ');
}

function fitOf(shown: string, known: string): number {
  const board = nameParts(givenNameFirst(shown));
  const own = givenNameFirst(known);
  const fit = Math.max(
    fitOfParts(board, nameParts(own)),
    fitOfParts(board, nameParts(own, SPELT_OUT)),
  );
  // "James, Oliver" is probably not the James whom the app knows by one name.
  const isFamilyName = shown.includes(',') && board[0] !== nameParts(own)[0];
  return fit === FIT.partOfName && isFamilyName ? FIT.hint : fit;
}

/**
 * Each row's swimmer, in the order of the rows. A row is linked only when it and the swimmer fit
 * each other better than anyone else. A lane or a weak likeness only suggests.
 */
export function matchRows(rows: BoardRow[], swimmers: BoardCandidate[]): (RowMatch | undefined)[] {
  const pairs = rows.flatMap((row, index) =>
    swimmers.map((swimmer) => ({
      index,
      swimmerId: swimmer.id,
      fit: fitOf(row.name, swimmer.name),
      inLane: swimmer.lane === row.lane,
    })),
  );
  type Pair = (typeof pairs)[number];
  const clash = (a: Pair, b: Pair): boolean => a.index === b.index || a.swimmerId === b.swimmerId;
  const unrivalled = (among: Pair[], score: (pair: Pair) => number): Pair[] =>
    among.filter((pair) =>
      among.every((other) => other === pair || !clash(pair, other) || score(other) < score(pair)),
    );

  const links = unrivalled(
    pairs.filter(({ fit }) => fit > FIT.hint),
    ({ fit }) => fit,
  );
  const suggestions = unrivalled(
    pairs.filter(
      (pair) => (pair.inLane || pair.fit > FIT.none) && !links.some((link) => clash(link, pair)),
    ),
    ({ fit, inLane }) => fit + (inLane ? 0.5 : 0),
  );
  return rows.map((_, index) => {
    const pair = [...links, ...suggestions].find((candidate) => candidate.index === index);
    if (!pair) return undefined;
    return { swimmerId: pair.swimmerId, status: links.includes(pair) ? 'linked' : 'suggested' };
  });
}
