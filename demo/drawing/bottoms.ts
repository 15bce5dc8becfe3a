import { button, type Cloth, cloth } from './cloth';
import { COPPER_THREAD, GOLD, TAN } from './colour';
import { bothSides, line, repeat, type Svg, symmetric } from './svg';

const WAISTBAND = symmetric('M0 6Q42 6 78 0L81 22Q42 29 0 29');
const HIP_FOLDS = 'M-10 150Q-40 136 -72 144M10 152Q42 142 70 152';

const waistband = (fabric: Cloth): Svg =>
  fabric.inside(symmetric('M0 -5Q42 -5 77 -1L78 10L0 12')) + fabric.layer(WAISTBAND, { grain: 90 });

const beltLoops = (fabric: Cloth): Svg => bothSides(fabric.layer('M44 2H50V33H44Z'));

const belt = (colour: string): Svg =>
  cloth(colour).layer(symmetric('M0 10Q42 10 79 4L81 19Q42 25 0 25')) +
  line('M-11 8h20v19h-20ZM-11 17h12', GOLD, 2.8);

const tailoring = (fabric: Cloth): Svg =>
  fabric.seam('M0 28V168M17 28V104Q16 120 0 124') +
  bothSides(fabric.seam('M68 26Q76 70 97 92M40 28L44 96'));

export const wideTrousers = (fabric: Cloth, beltColour?: string): Svg =>
  fabric.panel(
    symmetric('M0 20L80 18C100 70 104 130 108 200L128 536Q76 548 18 540C14 400 10 260 0 166'),
    {
      folds: `${HIP_FOLDS}M-42 40Q-60 300 -70 536M46 40Q62 300 76 536M-96 300Q-92 420 -106 530M30 330Q40 440 36 534`,
      details: tailoring(fabric) + bothSides(fabric.seam('M44 96L73 542')),
    },
  ) +
  waistband(fabric) +
  (beltColour ? belt(beltColour) : button(6, 17, 4, '#5a4433')) +
  beltLoops(fabric);

export const jeans = (fabric: Cloth, thread = COPPER_THREAD): Svg =>
  fabric.panel(
    symmetric(
      'M0 20L80 18C98 66 102 120 101 180C100 300 98 420 100 520L28 524C22 400 14 260 0 160',
    ),
    {
      folds: `${HIP_FOLDS}M-16 176Q-44 168 -76 180M-52 200Q-50 260 -56 320M60 200Q58 260 62 310M-30 344Q-56 334 -88 350M32 356Q60 346 90 358M-60 400L-64 490M68 410L66 490`,
      details:
        fabric.seam('M0 28V162') +
        fabric.stitch('M18 28V100Q17 118 2 122M4 28V156', thread) +
        bothSides(
          fabric.seam('M42 28Q48 66 93 66'),
          fabric.stitch('M37 28Q44 71 94 71M95 76Q96 300 94 520M6 166Q26 300 33 520', thread),
        ),
    },
  ) +
  bothSides(cloth(fabric.light, 'twill').layer('M25 506L102 502L103 530L26 534Z')) +
  waistband(fabric) +
  beltLoops(fabric) +
  button(6, 17, 4.6, GOLD);

export const shorts = (fabric: Cloth): Svg =>
  fabric.panel(symmetric('M0 20L80 18C100 70 112 150 122 226L16 244Q8 200 0 166'), {
    folds: `${HIP_FOLDS}M-42 40L-64 226M46 40L68 226`,
    details: tailoring(fabric),
  }) +
  bothSides(fabric.layer('M12 224L121 206L125 230L16 248Z')) +
  waistband(fabric) +
  belt(TAN) +
  beltLoops(fabric);

/** Folds that fan out from a waist at `top` to a hem at `bottom`. */
export const gathers = (count: number, top: number, bottom: number, waist: number, hem: number) =>
  repeat(count, n => {
    const across = (2 * (n + 0.5)) / count - 1;
    const start = top + ((n * 37) % 5) * 14;
    return `M${across * waist} ${start}L${across * hem} ${bottom}`;
  });

export const pleatedSkirt = (fabric: Cloth): Svg =>
  fabric.panel(symmetric('M0 20L80 18C104 120 134 290 158 424Q84 458 0 458'), {
    folds: gathers(11, 24, 460, 80, 164),
    details: fabric.seam(repeat(21, n => `M${(n - 10) * 7.6} 24L${(n - 10) * 15.4} 460`)),
  }) + waistband(fabric);

export const slipSkirt = (fabric: Cloth): Svg =>
  fabric.panel(
    symmetric('M0 20L80 18C106 90 102 200 112 290Q122 380 138 440Q104 458 72 450Q36 466 0 458'),
    {
      folds: 'M-60 60Q-30 200 -74 450M54 120Q44 280 76 448M0 230Q14 350 2 456M-84 280L-110 444',
    },
  ) + waistband(fabric);

export const miniSkirt = (fabric: Cloth): Svg =>
  fabric.panel(symmetric('M0 20L80 18C98 80 112 170 122 246Q62 262 0 262'), {
    folds: 'M-52 70L-70 250M56 90L72 250',
    details: bothSides(fabric.seam('M7 28V262M62 26Q68 64 95 76')),
  }) +
  waistband(fabric) +
  repeat(5, n => button(0, 17 + n * 50, 4.8, GOLD));
