import { button, type Cloth, cloth } from './cloth';
import { COPPER_THREAD, darker, GOLD } from './colour';
import { longSleeves } from './sleeves';
import { bothSides, group, line, repeat, type Svg, symmetric } from './svg';
import { shirtCollar } from './tops';

const HORN = '#4a3526';

const sleeves = (fabric: Cloth) => longSleeves(fabric, outline => fabric.panel(outline));

const lining = (fabric: Cloth): Svg =>
  cloth(darker(fabric.colour, 0.3)).panel(symmetric('M0 0L42 0L50 190L0 190'), {
    folds: 'M0 40V150',
  }) + line('M-9 26H9', '#eee4d2', 7);

/** A notched collar whose lapels meet at `depth`. */
const lapels = (fabric: Cloth, depth: number): Svg =>
  fabric.panel(symmetric('M0 -9Q20 -9 35 -12L38 8L0 10')) +
  bothSides(
    fabric.layer(`M34 40L60 58L78 60Q52 ${depth - 50} -2 ${depth}Q26 100 34 40Z`, { grain: 18 }),
    fabric.layer('M35 -12Q54 8 70 42L56 55L33 42Q37 14 35 -12Z', { grain: 70 }),
  );

const flapPocket = (fabric: Cloth, y: number): Svg =>
  fabric.layer(`M44 ${y}L94 ${y - 4}L95 ${y + 15}L46 ${y + 19}Z`);

export const blazer = (fabric: Cloth, buttons = HORN): Svg =>
  lining(fabric) +
  fabric.panel(
    symmetric('M0 178Q30 100 38 0L108 24L98 126C88 190 98 250 108 322Q66 336 30 334Q6 326 0 270'),
    {
      folds: 'M-84 130Q-62 180 -70 236M82 136Q64 180 70 230M-36 270L-44 326M46 280L52 326',
      details: bothSides(fabric.seam('M58 140Q54 190 60 240')) + fabric.seam('M0 178V272'),
    },
  ) +
  bothSides(flapPocket(fabric, 244)) +
  lapels(fabric, 182) +
  repeat(2, n => button(-7, 196 + n * 42, 5.5, buttons)) +
  sleeves(fabric);

const longBody = (fabric: Cloth): Svg =>
  lining(fabric) +
  fabric.panel(symmetric('M0 160Q30 100 38 0L108 24L100 126C92 220 114 380 132 528Q66 544 0 542'), {
    folds:
      'M-84 130Q-62 180 -70 236M-56 290Q-70 400 -84 528M62 300Q78 420 84 530M-14 340Q-12 440 -24 536M44 420L46 534',
    details: fabric.seam('M0 160L24 190V542') + fabric.stitch('M18 190V542'),
  });

export const overcoat = (fabric: Cloth): Svg =>
  longBody(fabric) +
  bothSides(
    flapPocket(fabric, 310),
    repeat(3, n => button(n ? 34 : 36, 196 + n * 50, 6, HORN)),
  ) +
  lapels(fabric, 168) +
  group('scale(1.03 1.08)', sleeves(fabric));

export const trench = (fabric: Cloth): Svg =>
  longBody(fabric) +
  bothSides(
    fabric.layer('M48 20L104 30L98 112Q70 122 46 112Z'),
    fabric.layer('M72 300L83 297L98 356L87 359Z'),
    [170, 208, 290, 334].map(y => button(35, y, 5.5, HORN)).join(''),
  ) +
  lapels(fabric, 160) +
  fabric.layer('M-102 232Q0 242 102 232L104 254Q0 264 -104 254Z') +
  fabric.layer('M-14 250Q-34 310 -30 384L-48 376Q-52 310 -30 248Z') +
  line('M-28 233h26v29h-26ZM-15 248h14', HORN, 3.5) +
  group('scale(1.03 1.08)', sleeves(fabric));

export const denimJacket = (fabric: Cloth): Svg =>
  lining(fabric) +
  fabric.panel(symmetric('M0 40Q26 22 38 0L108 24L100 126L94 256L0 260'), {
    folds: 'M-88 128Q-62 170 -66 236M84 140Q66 180 70 236M-26 160L-24 240',
    details: bothSides(
      fabric.stitch('M10 72H104M10 76H104M42 130L48 250M72 130L62 250', COPPER_THREAD),
    ),
  }) +
  fabric.layer('M-9 40H9V260H-9Z') +
  fabric.layer(symmetric('M0 250L95 246L94 272L0 276'), {
    details: fabric.stitch('M-94 251L0 255L94 251M-94 267L0 271L94 267', COPPER_THREAD),
  }) +
  bothSides(
    fabric.layer('M33 84H81V126L57 136L33 126Z'),
    fabric.layer('M31 80H83V98L57 108L31 98Z'),
    button(57, 98, 3.6, GOLD),
  ) +
  repeat(5, n => button(0, 66 + n * 49, 4.2, GOLD)) +
  sleeves(fabric) +
  group('scale(1.15 1)', shirtCollar(fabric));
