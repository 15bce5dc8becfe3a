import { button, type Cloth, strap } from './cloth';
import { longSleeves, shortSleeve } from './sleeves';
import { bothSides, repeat, type Svg, symmetric } from './svg';

const PEARL = '#f3ede2';
const BODY_FOLDS =
  'M-88 128Q-58 160 -52 226M86 130Q62 166 64 216M-24 190Q-14 236 -24 280M34 214Q42 250 36 282M-60 40Q-50 70 -56 100';
const BACK_OF_NECK = symmetric('M0 7Q22 7 40 0L40 40L0 130');
const CREW_NECK = 'M0 38C22 38 37 22 40 0';
const CREW_BAND = symmetric('M0 32C19 32 31 20 34 1L46 2C43 28 26 45 0 45');

const body = (neck: string, hem: string) => symmetric(`${neck} L106 26 L98 126 ${hem}`);
const STRAIGHT_HEM = 'C95 180 96 230 99 282Q50 290 0 289';
const KNIT_HEM = 'C102 180 104 236 92 264Q50 270 0 270';
const KNIT_WELT = symmetric('M0 258L91 256L88 292Q44 297 0 297');

export const tee = (fabric: Cloth): Svg =>
  fabric.inside(BACK_OF_NECK) +
  fabric.panel(body(CREW_NECK, STRAIGHT_HEM), {
    folds: BODY_FOLDS,
    details: fabric.stitch('M-99 272Q0 286 99 272'),
  }) +
  bothSides(shortSleeve(fabric)) +
  fabric.ribbing(CREW_BAND);

export const boatNeck = (fabric: Cloth): Svg =>
  fabric.inside(symmetric('M0 9Q30 9 54 4L40 40L0 40')) +
  fabric.panel(body('M0 28Q38 28 54 4', STRAIGHT_HEM), { folds: BODY_FOLDS }) +
  longSleeves(fabric, (outline, grain) => fabric.panel(outline, { grain }));

export const camisole = (fabric: Cloth): Svg =>
  bothSides(strap('M56 74L52 4Q50 -2 47 4L44 92', fabric.colour, 3)) +
  fabric.inside('M-78 98Q0 88 78 98L0 140Z') +
  fabric.panel(symmetric('M0 116Q34 98 56 66Q66 100 88 118C84 170 92 230 102 280Q52 298 0 294'), {
    folds: 'M-52 110Q-40 200 -62 284M50 116Q36 190 54 286M-4 160Q10 230 0 292',
    details: bothSides(fabric.stitch('M0 123Q36 105 55 78'), fabric.seam('M86 150L54 138')),
  });

const knitBody = (fabric: Cloth, neck: string): Svg =>
  fabric.inside(BACK_OF_NECK) +
  fabric.ribbing(KNIT_WELT) +
  fabric.layer(body(neck, KNIT_HEM), { folds: BODY_FOLDS });

export const jumper = (fabric: Cloth): Svg =>
  knitBody(fabric, CREW_NECK) + longSleeves(fabric, fabric.ribbing) + fabric.ribbing(CREW_BAND);

export const rollNeck = (fabric: Cloth): Svg =>
  knitBody(fabric, 'M0 6L40 0') +
  longSleeves(fabric, fabric.ribbing) +
  fabric.ribbing(symmetric('M0 -24Q22 -24 38 -28Q40 -4 45 14Q24 28 0 28'));

export const cardigan = (fabric: Cloth): Svg =>
  knitBody(fabric, 'M0 122Q26 70 40 0') +
  bothSides(fabric.layer('M34 196H78V238Q56 244 34 238Z', { details: fabric.seam('M34 205H78') })) +
  fabric.ribbing('M-34 1L-48 3Q-34 76 -8 132L6 118Q-22 64 -34 1Z', 70) +
  fabric.ribbing('M34 1L48 3Q34 76 9 130V297H-9V122Q22 64 34 1Z', 90) +
  repeat(4, n => button(0, 142 + n * 44, 5.5, '#8a623f')) +
  longSleeves(fabric, fabric.ribbing);

export const shirtCollar = (fabric: Cloth): Svg =>
  fabric.panel(symmetric('M0 -10Q20 -10 33 -13L38 4L0 6')) +
  bothSides(fabric.layer('M33 -13Q44 -2 52 10L38 64Q16 48 1 36Q26 16 33 -13Z', { grain: 60 }));

export const shirt = (fabric: Cloth): Svg =>
  fabric.inside(BACK_OF_NECK) +
  fabric.panel(body('M0 38Q26 22 38 0', 'C94 180 98 230 100 268C76 272 60 304 0 304'), {
    folds: BODY_FOLDS,
    details: bothSides(fabric.seam('M48 24L104 42')),
  }) +
  fabric.layer('M-8 38H8V304H-8Z') +
  fabric.layer('M34 96H76V136L55 145L34 136Z', { details: fabric.stitch('M34 105H76') }) +
  repeat(6, n => button(0, 58 + n * 43, 3.4, PEARL)) +
  longSleeves(fabric, (outline, grain) => fabric.panel(outline, { grain: grain + 90 })) +
  shirtCollar(fabric);
