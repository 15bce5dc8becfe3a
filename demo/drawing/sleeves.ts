import type { Cloth } from './cloth';
import { flipped, type Svg } from './svg';

type Cuff = (outline: string, grain: number) => Svg;

const straightSleeve = (fabric: Cloth, cuff: Cuff): Svg =>
  cuff('M126 290L163 286L163 320Q146 326 130 323Z', -4) +
  fabric.layer(
    'M106 26C134 38 146 80 155 130C166 190 174 250 167 292Q146 300 123 296C114 250 112 190 94 128Q92 70 106 26Z',
    {
      folds:
        'M106 120Q128 150 134 196M128 206Q146 214 162 204M142 250L146 292M116 62Q130 84 134 112',
      grain: -9,
    },
  );

const foldedSleeve = (fabric: Cloth, cuff: Cuff): Svg =>
  fabric.layer('M106 26C138 40 156 100 184 184L140 212C124 184 106 156 94 128Q92 70 106 26Z', {
    folds: 'M108 112Q132 140 146 176M120 60Q138 88 146 120',
    grain: -20,
  }) +
  cuff('M74 232L95 263L68 281Q55 268 49 251Z', 55) +
  fabric.layer(
    'M185 184C188 200 176 212 164 222C142 240 118 258 93 269Q76 252 69 230C92 206 120 184 148 166C164 166 180 172 185 184Z',
    { folds: 'M160 184Q138 206 112 222M122 238L88 252', grain: 52 },
  );

/** One sleeve hangs and the other is folded across, as a stylist would lay it. */
export const longSleeves = (fabric: Cloth, cuff: Cuff): Svg =>
  flipped(straightSleeve(fabric, cuff)) + foldedSleeve(fabric, cuff);

export const shortSleeve = (fabric: Cloth): Svg =>
  fabric.layer('M106 26C130 38 150 74 168 112Q144 134 114 142L95 122Q92 70 106 26Z', {
    folds: 'M108 84Q120 104 126 130M124 56Q140 84 146 116',
    details: fabric.stitch('M164 103Q140 125 108 134'),
    grain: -28,
  });
