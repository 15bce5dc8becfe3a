import * as accessory from './drawing/accessories';
import * as bottom from './drawing/bottoms';
import { cloth } from './drawing/cloth';
import { GOLD } from './drawing/colour';
import * as dress from './drawing/dresses';
import type { Garment, Slot } from './drawing/flat-lay';
import * as jacket from './drawing/jackets';
import * as shoe from './drawing/shoes';
import { type Svg } from './drawing/svg';
import * as top from './drawing/tops';

const WHITE = '#fbfaf6';
const IVORY = '#f5eedd';
const BLACK = '#28272a';
const NAVY = '#25324f';
const CAMEL = '#bd8f5c';
const TAN = '#a5673a';
const CHOCOLATE = '#573828';
const BURGUNDY = '#722736';
const RUST = '#b85a36';
const OLIVE = '#6f7449';
const FOREST = '#2c5445';
const SKY = '#a9c4e0';
const STRAW = '#dcbc82';

export interface WardrobePiece extends Garment {
  name: string;
  priceCents: number | null;
}

type Row = [name: string, dollars: number | null, drawing: Svg];

const ROWS: Record<Slot, Row[]> = {
  coat: [
    ['camel coat', 340, jacket.overcoat(cloth(CAMEL))],
    ['herringbone coat', 295, jacket.overcoat(cloth('#77767a', 'herringbone', '#2e2d31'))],
    ['forest coat', 410, jacket.overcoat(cloth(FOREST))],
    ['trench coat', 260, jacket.trench(cloth('#cdb48c'))],
  ],
  jacket: [
    ['black blazer', 189, jacket.blazer(cloth(BLACK), '#6b6258')],
    ['navy blazer', 210, jacket.blazer(cloth(NAVY), GOLD)],
    ['check blazer', 175, jacket.blazer(cloth('#b79b78', 'check', CHOCOLATE))],
    ['linen blazer', 140, jacket.blazer(cloth('#e3d2b4', 'linen'))],
    ['velvet blazer', 290, jacket.blazer(cloth(BURGUNDY), GOLD)],
    ['denim jacket', 89, jacket.denimJacket(cloth('#5f84ad', 'twill', WHITE))],
    ['suede jacket', 320, jacket.denimJacket(cloth('#98592f'))],
  ],
  top: [
    ['white tee', 25, top.tee(cloth(WHITE))],
    ['black tee', 25, top.tee(cloth(BLACK))],
    ['red striped tee', 32, top.tee(cloth(WHITE, 'breton', '#c13f35'))],
    ['sage tee', null, top.tee(cloth('#9cab8c'))],
    ['Breton top', 59, top.boatNeck(cloth('#f8f3e8', 'breton', NAVY))],
    ['white shirt', 75, top.shirt(cloth(WHITE))],
    ['blue striped shirt', 69, top.shirt(cloth(WHITE, 'stripe', '#7fa3cf'))],
    ['sky linen shirt', 64, top.shirt(cloth(SKY, 'linen'))],
    ['blush silk shirt', 129, top.shirt(cloth('#e5b3aa'))],
    ['ivory camisole', 55, top.camisole(cloth(IVORY))],
    ['black camisole', 55, top.camisole(cloth(BLACK))],
    ['ivory cable knit', 120, top.jumper(cloth(IVORY, 'cable'))],
    ['grey cashmere jumper', 165, top.jumper(cloth('#a3a2a3'))],
    ['red jumper', 85, top.jumper(cloth('#bb352f'))],
    ['mustard cable knit', 79, top.jumper(cloth('#d29f3c', 'cable'))],
    ['black roll neck', 60, top.rollNeck(cloth(BLACK, 'rib'))],
    ['oat roll neck', 95, top.rollNeck(cloth('#d5bf9f', 'rib'))],
    ['forest cardigan', 98, top.cardigan(cloth(FOREST))],
    ['lilac cardigan', 72, top.cardigan(cloth('#b9a5cc'))],
  ],
  long: [
    ['straight jeans', 98, bottom.jeans(cloth('#6489b3', 'twill', WHITE))],
    ['indigo jeans', 110, bottom.jeans(cloth('#2c3f63', 'twill', SKY))],
    ['ecru jeans', 95, bottom.jeans(cloth('#f3ead8', 'twill'), CAMEL)],
    ['black trousers', 115, bottom.wideTrousers(cloth(BLACK), TAN)],
    ['camel trousers', 120, bottom.wideTrousers(cloth(CAMEL), CHOCOLATE)],
    ['pinstripe trousers', 135, bottom.wideTrousers(cloth('#3c4150', 'pinstripe', WHITE))],
    ['olive trousers', 85, bottom.wideTrousers(cloth(OLIVE), CHOCOLATE)],
    ['white linen trousers', 79, bottom.wideTrousers(cloth(WHITE, 'linen'), TAN)],
    ['rust pleated skirt', 89, bottom.pleatedSkirt(cloth(RUST))],
    ['navy pleated skirt', 89, bottom.pleatedSkirt(cloth(NAVY))],
    ['chocolate satin skirt', 105, bottom.slipSkirt(cloth(CHOCOLATE))],
    ['polka dot skirt', 65, bottom.slipSkirt(cloth(BLACK, 'dots', IVORY))],
  ],
  short: [
    ['linen shorts', 45, bottom.shorts(cloth('#d3b98f', 'linen'))],
    ['navy shorts', null, bottom.shorts(cloth(NAVY))],
    ['check mini skirt', 59, bottom.miniSkirt(cloth(BURGUNDY, 'check', '#1d1a22'))],
    ['denim mini skirt', 49, bottom.miniSkirt(cloth('#6489b3', 'twill', WHITE))],
  ],
  dress: [
    ['black slip dress', 150, dress.slipDress(cloth(BLACK))],
    ['emerald slip dress', 240, dress.slipDress(cloth('#1f6b55'))],
    ['floral wrap dress', 125, dress.wrapDress(cloth(NAVY, 'floral', '#f3dfd2'))],
    ['burgundy wrap dress', 135, dress.wrapDress(cloth(BURGUNDY))],
    ['olive shirt dress', 110, dress.shirtDress(cloth(OLIVE, 'linen'))],
    ['striped shirt dress', 99, dress.shirtDress(cloth(WHITE, 'stripe', '#6f96c6'))],
    ['gingham sundress', 69, dress.sundress(cloth('#fdf7e8', 'gingham', '#dba233'))],
    ['terracotta sundress', 85, dress.sundress(cloth('#c56c49', 'linen'))],
  ],
  shoes: [
    ['black loafers', 160, shoe.loafers(cloth(BLACK))],
    ['tan loafers', 145, shoe.loafers(cloth(TAN))],
    ['white trainers', 95, shoe.trainers(cloth(WHITE))],
    ['red ballet flats', 110, shoe.balletFlats(cloth('#b52f2c'))],
    ['tan sandals', 70, shoe.sandals(cloth(TAN))],
    ['black ankle boots', 195, shoe.ankleBoots(cloth(BLACK))],
    ['brown ankle boots', 180, shoe.ankleBoots(cloth('#774528'))],
    ['black heels', 150, shoe.heels(cloth(BLACK))],
    ['gold heels', 210, shoe.heels(cloth(GOLD))],
  ],
  bag: [
    ['tan tote', 220, accessory.tote(cloth(TAN))],
    ['black tote', 190, accessory.tote(cloth(BLACK))],
    ['burgundy crossbody', 165, accessory.crossbody(cloth(BURGUNDY))],
    ['tan crossbody', 130, accessory.crossbody(cloth('#b97b45'))],
    ['straw basket', 48, accessory.basket(cloth(STRAW, 'straw'))],
    ['black clutch', 90, accessory.clutch(cloth(BLACK))],
  ],
  extra: [
    ['sunglasses', 120, accessory.sunglasses(cloth('#8a5427'))],
    ['gold hoops', null, accessory.hoops(cloth(GOLD))],
    ['sun hat', 40, accessory.sunHat(cloth(STRAW, 'linen'))],
    ['rust beanie', null, accessory.beanie(cloth(RUST, 'rib'))],
    ['watch', null, accessory.watch(cloth(CHOCOLATE))],
  ],
};

export const WARDROBE: WardrobePiece[] = Object.entries(ROWS).flatMap(([slot, rows]) =>
  rows.map(([name, dollars, drawing]) => ({
    slot: slot as Slot,
    name,
    priceCents: dollars && dollars * 100,
    drawing,
  })),
);

export function pieceNamed(name: string): WardrobePiece {
  const piece = WARDROBE.find(candidate => candidate.name === name);
  if (!piece) throw new Error(`The sample wardrobe has no "${name}".`);
  return piece;
}
