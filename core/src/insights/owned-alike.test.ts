import { expect, test } from 'vitest';
import { ago, HISTORY, lookbookOf, TODAY } from '../../test/sample-history';
import { ownedAlike } from './owned-alike';

const names = pieces => pieces.map(piece => piece.name);

test('finds the same, the similar, their Looks and their use', () => {
  const found = ownedAlike(HISTORY, 'black blazer');
  expect(names(found.same)).toEqual(['Black blazer']);
  expect(names(found.similar)).toEqual(['navy blazer', 'old coat']);
  expect(found.looks.map(look => look.id)).toEqual(['knit', 'suit', 'edge', 'retired']);
  expect(found).toMatchObject({ closest: 'same', wearCount: 7, lastWornAt: TODAY });
});

test('with only similar pieces, the use is theirs', () => {
  expect(ownedAlike(HISTORY, 'red dress')).toMatchObject({ wearCount: 2, lastWornAt: ago(90) });
});

/** Typed, then the one piece owned. */
const ANSWERS = {
  same: `
    bag = tan tote; handbag = black clutch; purse = burgundy crossbody; tote bag = canvas tote
    shoes = black loafers; footwear = tan sandals; black jacket = black blazer
    black blazer with gold buttons, size 12, from Zara = black blazer
    Women's Oversized Wool Blazer - Black (UK 10) £89.99 = black blazer
    I'm looking for a new black blazer for work = black blazer; blazer, black = black blazer
    blazer with gold buttons in navy = navy blazer; navy blue blazer = navy blazer
    blue blazer = navy blazer; black blazer = black blazer with gold buttons
    raincoat = rain coat; rain jacket = yellow raincoat; coat = raincoat; trench = trench coat
    scarves = silk scarf; Gray tees = grey T-shirt; tshirt = white tee; t shirt = Tee-shirt
    a pair of black jeans = black jeans; jeans in black = black jeans; levis jeans = Levi’s jeans
    pants = olive trousers; trousers = beige chinos; crepe dresses = Crêpe dress
    dress = gingham sundress; shirt = dress shirt; dress = olive shirt dress; top = white tee
    white sneakers = white trainers; trainers = running shoes; boots = black ankle boots
    chelsea boot = brown Chelsea boots; flats = red ballet flats; heels = gold stilettos
    sweater = grey cashmere jumper; jumper = ivory cable knit; black turtleneck = black roll neck
    hoodies = grey hoody; sweatshirt = grey hoodie; grey sweat shirt = grey sweatshirt
    jean jacket = denim jacket; stripy shirt = blue striped shirt; plaid skirt = check mini skirt
    earrings = gold hoops; hoop earrings = gold hoops; jewelry = signet ring; hat = rust beanie
    shades = sunglasses; watches = watch; rucksack = backpack; overalls = denim dungarees
    short sleeved shirt = short sleeve shirt; maroon dress = burgundy wrap dress
    black and white shirt = white and black shirt; off-white jeans = ecru jeans
    oversized linen blazer = linen blazer; wellingtons = green wellies; cami = ivory camisole
    black blazer gold buttons = black blazer; little black dress = black slip dress
    jeans = Levi’s 501; boots = Doc Martens; jacket = green puffer; puffer = puffer jacket
    flat shoes = tan loafers; black dress = Dress (black)
    白衬衫 = 白色衬衫; 衬衫 = 白色衬衫; ジャケット = 黒いジャケット; 外套 = 黑色Zara外套
    robe noire = Robe noire; dirndl = green dirndl; قميص ابيض = قميص أبيض`,
  similar: `
    black blazer = navy blazer; navy blazer = blue blazer; jeans in blue = black jeans
    leather jacket = denim jacket; black leather jacket = black blazer; blazer = denim jacket
    ski jacket = suede jacket; wedding dress = white dress; white wedding dress = white sundress
    black jeans = straight jeans; jeans = black trousers; skinny jeans = wide leg jeans
    blue striped shirt = blue shirt; light blue shirt = navy shirt; blouse = white shirt
    light blue jeans = dark blue jeans; gold blazer = black blazer with gold buttons
    clutch = tan tote; backpack = black tote; loafers = black shoes; black shoes = tan loafers
    cardigan = red jumper; raincoat = camel coat; maxi skirt = denim mini skirt
    black maxi dress = black mini dress; cowboy boots = ankle boots; cap = sun hat
    long sleeve shirt = short sleeve shirt; silver earrings = gold hoops; hoodie = sweatshirt
    navy jeans = Old Navy jeans; black and white dress = black dress
    red dirndl = green dirndl; 黑衬衫 = 白色衬衫`,
  named: `
    zara = 黑色Zara外套; zara = Zara blazer; black je = black jeans; white train = white trainers
    Levi's = Levi’s jacket; fleece = fleece jacket
    linen = linen shorts; red = red jumper; 衬衫 = 衬衫裙; noire = veste noire`,
  none: `
    bag = baggy jeans; belt = belted coat; belt = coat with belt; belt = belt bag
    boots = bootcut jeans; boots = boot cut jeans; ring = spring jacket; ring = gold earrings
    shorts = short sleeve shirt; shorts = short skirt; shorts = boxer shorts
    black dress = black dress shoes; dress = dress shirt; dress = dressing gown
    grey shirt = grey sweatshirt; shirt = white T-shirt; shirt = shirt dress; top = topcoat
    top = top hat; top = high tops; coat = waistcoat; coat = petticoat; cap = cape
    cap = cap sleeve dress; tie = tie-dye tee; tie = tie waist trousers; suit = swimsuit
    suit = jumpsuit; suit = suit trousers; jumper = jumpsuit; sweater = sweater dress
    jeans = jean jacket; tights = tight dress; flats = flat cap; heels = block heel boots
    socks = sock boots; glasses = sunglasses; boots = black loafers; sandals = white trainers
    skirt = black trousers; hat = that shirt; necklace = chain bag; scarf = scarf print blouse
    shoe rack = black shoes; coat hanger = camel coat; watch strap = watch; key ring = gold ring
    bag for shoes = black shoes; something to wear with jeans = black jeans; red = tailored coat
    jeans = Levi’s jacket; bag = paper bag trousers; top = top handle bag; shoes = shoe bag
    jupe noire = veste noire; 白裙子 = 白色衬衫; .* = black jeans; the = the blazer`,
};

const CASES = Object.entries(ANSWERS).flatMap(([answer, text]) =>
  text
    .trim()
    .split(/\s*[;\n]\s*/)
    .map(pair => [...pair.split(' = '), answer]),
);

test.each(CASES)('"%s", owning "%s": %s', (typed, owned, answer) => {
  const { closest } = ownedAlike(lookbookOf({ a: { pieces: [owned] } }), typed);
  expect(closest ?? 'none').toBe(answer);
});

test.each([
  ['camel scarf', 'Best with the Camel  scarf (wool).', 'mentioned'],
  ['scarves', 'Add a scarf when it is windy', 'mentioned'],
  ['bag', 'Jeans and the big tote.', 'mentioned'],
  ['uniqlo', 'All from Uniqlo', 'mentioned'],
  ['red scarf', 'Red lips, and a grey scarf', null],
  ['dress', 'Dress it up with heels', null],
  ['ring', 'For spring', null],
  ['  ', 'Anything', null],
])('"%s", with the note "%s": %s', (typed, notes, answer) => {
  expect(ownedAlike(lookbookOf({ a: { notes } }), typed).closest).toBe(answer);
});

test.each([
  ['bag', 'the black Birkin', 'bag', 'same'],
  ['red bag', 'the black Birkin', 'bag', 'similar'],
  ['shoes', 'Sambas', 'shoes', 'same'],
  ['dress', 'long shirt', 'dress', 'same'],
  ['shirt', 'long shirt', 'dress', 'same'],
  ['top', 'long shirt', 'dress', null],
  ['belt', 'the Hermes', 'accessory', null],
  ['navy blazer', 'navy blazer', undefined, 'same'],
])('"%s" against a "%s" that is in no Look and filed as %s', (typed, name, category, answer) => {
  const records = new Map([[name.toLowerCase(), { name, category, standalone: true }]]);
  expect(ownedAlike([], typed, records).closest).toBe(answer);
});
