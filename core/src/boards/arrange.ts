import type { PieceCategory } from '../garments/categories';
import { sum } from '../numbers';
import { BOARD, onBoard, type Place } from './board';

export interface Garment {
  category: PieceCategory | null;
  /** Its picture's width over its height. */
  ratio: number;
}

/**
 * From the top of a column down. Each has the box that it fits, in a person's heights, and the
 * level to which it draws a column that stands beside the outfit.
 */
const BOXES = {
  outerwear: { width: 0.38, height: 0.46, level: 0.12 },
  top: { width: 0.36, height: 0.36, level: 0.12 },
  dress: { width: 0.4, height: 0.7, level: 0.3 },
  other: { width: 0.3, height: 0.4, level: 0.6 },
  bottom: { width: 0.32, height: 0.52, level: 0.8 },
  accessory: { width: 0.17, height: 0.17, level: 0.3 },
  bag: { width: 0.24, height: 0.24, level: 0.6 },
  shoes: { width: 0.24, height: 0.19, level: 1 },
};

type Role = keyof typeof BOXES;
const ROLES = Object.keys(BOXES);

interface Box {
  index: number;
  role: Role;
  width: number;
  height: number;
}

type Column = readonly Box[];

/** A top sits close above its bottom, as it is worn. Everything else has air around it. */
const GAPS = { worn: 0.018, apart: 0.04 };
const ROOM = { width: 0.89, height: 0.88 / BOARD.ratio };
/** A lone pair of shoes is not blown up to fill the board. */
const LARGEST_SCALE = 2.3;
const MOST_COLUMNS = 3;
/** What stands beside the outfit is this much smaller, so that the outfit leads. */
const BESIDE = 0.76;
/** What a layout gains for shoes under the outfit and for even columns, and loses for a stray there. */
const MERITS = { shoesBeneath: 1.1, evenness: 1 / 4, stray: 0.9 };

const widthOf = (column: Column) => Math.max(...column.map(box => box.width));
const heightOf = (column: Column, gap: number) => sum(column.map(box => box.height + gap)) - gap;

function boxOf({ category, ratio }: Garment, index: number): Box {
  const role = category ?? 'other';
  const width = Math.min(BOXES[role].width, BOXES[role].height * ratio);
  return { index, role, width, height: width / ratio };
}

/** What is worn together from the shoulders down. A coat stands in for a missing top. */
function outfitIn(boxes: Box[]): Box[] {
  const first = (role: Role) => boxes.find(box => box.role === role);
  const [dress, bottom] = [first('dress'), first('bottom')];
  if (dress && !(bottom && first('top'))) return [dress];
  const worn = [first('top') ?? first('outerwear'), bottom].filter(box => box !== undefined);
  return worn.length > 0 ? worn : boxes.slice(0, 1);
}

/** Every way to deal the boxes out to the outfit's column and those beside it. */
function* dealings(columns: Column[], [box, ...rest]: Box[]): Generator<Column[]> {
  if (!box) return yield columns;
  for (let at = 0; at <= Math.min(columns.length, MOST_COLUMNS - 1); at++) {
    const dealt = [...columns];
    dealt[at] = [...(columns[at] ?? []), box];
    yield* dealings(dealt, rest);
  }
}

function measure(columns: Column[], worn: number) {
  const [main = [], ...sides] = columns;
  const gap = main.slice(worn).every(box => box.role === 'shoes') ? GAPS.worn : GAPS.apart;
  const width = sum(columns.map(column => widthOf(column) + GAPS.apart)) - GAPS.apart;
  const heights = [heightOf(main, gap), ...sides.map(side => heightOf(side, GAPS.apart))];
  const height = Math.max(...heights);
  const scale = Math.min(ROOM.width / width, ROOM.height / height, LARGEST_SCALE);
  const below = main.slice(worn).map(box => box.role);
  const strays = below.filter(role => role !== 'shoes').length;
  const evenness = Math.min(...heights) / height;
  const shoes = below.join() === 'shoes' ? MERITS.shoesBeneath : 1;
  const score = scale * shoes * MERITS.stray ** strays * (1 + evenness * MERITS.evenness);
  return { columns, gap, width, height, scale, score };
}

/** Lays garments out as an outfit, as large as they fit without touching. In the order given. */
export function arrange(garments: readonly Garment[]): Place[] {
  if (garments.length === 0) return [];
  const boxes = garments.map(boxOf).sort((a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role));
  const outfit = outfitIn(boxes);
  const others = boxes
    .filter(box => !outfit.includes(box))
    .map(box =>
      box.role === 'shoes'
        ? box
        : { ...box, width: box.width * BESIDE, height: box.height * BESIDE },
    );
  const { columns, gap, width, height, scale } = [...dealings([outfit], others)]
    .map(dealt => measure(dealt, outfit.length))
    .reduce((best, next) => (next.score > best.score ? next : best));

  const [main = [], right, left] = columns;
  const places: Place[] = [];
  let x = -width / 2;
  for (const column of [left, main, right].filter(each => each !== undefined)) {
    const isMain = column === main;
    const least = isMain ? gap : GAPS.apart;
    const spare = height - heightOf(column, least);
    const spread = isMain ? 0 : spare / (column.length + 1);
    const level = isMain ? 0.5 : sum(column.map(box => BOXES[box.role].level)) / column.length;
    let y = -height / 2 + (spare - spread * (column.length - 1)) * level;
    for (const box of column) {
      const place = {
        x: 0.5 + scale * (x + (widthOf(column) - box.width) / 2),
        y: 0.5 + scale * y * BOARD.ratio,
        width: scale * box.width,
      };
      places[box.index] = onBoard(place, box.width / box.height);
      y += box.height + least + spread;
    }
    x += widthOf(column) + GAPS.apart;
  }
  return places;
}
