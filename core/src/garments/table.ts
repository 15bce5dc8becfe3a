import type { PieceCategory } from './categories';

export interface Shelf {
  category: PieceCategory | null;
  /** The word for anything on the shelf. */
  any?: string;
  /**
   * Each is one kind, whose garments can stand in for each other. `a: b, c` says that b and c are
   * sorts of a, `|` starts another such group, and `/` joins names for one thing.
   */
  kinds: string[];
}

/** Spaces, hyphens and plurals do not matter: "rain coat" is found under "raincoats". */
export const SHELVES: Shelf[] = [
  {
    category: 'top',
    any: 'top',
    kinds: [
      'shirt/button down/button up: overshirt/shacket, flannel | blouse | tunic',
      'tee/t shirt/tee shirt: henley, longsleeve | polo/polo shirt | rugby shirt | breton',
      'tank/vest top/singlet | camisole/cami | halter | bandeau/tube top | crop top | bodysuit/leotard | corset/bustier',
      'jumper/sweater/pullover/knit/knitwear/jersey: roll neck/turtleneck/polo neck/mock neck, crew neck, sweater vest | cardigan/cardi | shrug/bolero',
      'sweatshirt: hoodie/hoody/hooded sweatshirt, quarter zip/half zip | fleece',
      'waistcoat/vest',
      'kurta/kurti',
    ],
  },
  {
    category: 'bottom',
    any: 'bottoms',
    kinds: [
      'trousers/pants/slacks: chinos/khakis, culottes, cargos, cords/corduroys, palazzos, flares, capris | jeans/denims: jeggings, levis',
      'joggers/sweatpants/sweats/track pants/tracksuit bottoms/jogging bottoms | leggings/yoga pants',
      'shorts: bermudas, cutoffs/jorts, hot pants',
      'skirt: miniskirt, midi skirt, maxi skirt, kilt, sarong | skort',
    ],
  },
  {
    category: 'dress',
    kinds: [
      'dress/frock: sundress, gown/ballgown, wedding dress, shirt dress, minidress, midi dress, maxi dress, pinafore, kaftan/caftan, qipao/cheongsam',
      'jumpsuit/boiler suit/catsuit | playsuit/romper | dungarees/overalls',
      'sari/saree',
      'abaya',
    ],
  },
  {
    category: 'outerwear',
    any: 'outerwear',
    kinds: [
      'jacket: blazer/suit jacket/sport coat/sports coat, bomber, biker/moto, windbreaker/windcheater, harrington, trucker, ' +
        'puffer/puffa/puffer coat/down jacket/padded jacket, anorak | ' +
        'coat: overcoat/topcoat, trench, peacoat, duffle coat/duffel coat, parka, raincoat/rain jacket/mac/mackintosh/waterproof/cagoule',
      'gilet/body warmer/puffer vest',
      'cape/cloak | poncho',
      'kimono',
    ],
  },
  {
    category: 'shoes',
    any: 'shoes/footwear',
    kinds: [
      'trainers/sneakers: running shoes/runners, tennis shoes, high tops, plimsolls, converse, vans, air max, air force',
      'boots: ankle boots/booties, chelsea boots, knee boots/knee high boots, cowboy boots, combat boots, hiking boots/walking boots, snow boots, wellies/wellingtons/wellington boots/rain boots, uggs, doc martens/dr martens',
      'flats/flat shoes: loafers/moccasins, ballet flats/ballerinas/ballet pumps, mary janes, boat shoes | dress shoes: brogues, oxfords/oxford shoes, derbies',
      'heels/high heels: pumps/court shoes, stilettos, slingbacks, wedges, platforms',
      'sandals: flip flops, slides/sliders, birkenstocks | espadrilles | mules | clogs/crocs',
      'slippers',
    ],
  },
  {
    category: 'bag',
    kinds: [
      'bag/handbag/purse: tote/shopper, clutch, crossbody, satchel/messenger, basket, hobo, pouch, backpack/rucksack, briefcase, holdall/duffel/duffle/weekender, belt bag/bum bag/fanny pack',
      'suitcase/luggage',
    ],
  },
  {
    category: 'accessory',
    any: 'jewellery/jewelry',
    kinds: [
      'necklace: chain, pendant, choker, locket, pearls',
      'earrings: hoops, studs',
      'bracelet: bangle, anklet',
      'ring: signet',
      'brooch',
      'cufflinks',
    ],
  },
  {
    category: 'accessory',
    kinds: [
      'hat: cap, beanie, beret, fedora, panama, trilby, boater, sun hat, bucket hat, balaclava',
      'scarf: snood, bandana/bandanna/neckerchief, headscarf/hijab | shawl/pashmina/stole',
      'gloves | mittens',
      'belt',
      'tie/necktie: bow tie, cravat',
      'pocket square',
      'braces/suspenders',
      'watch/wristwatch/smartwatch',
      'sunglasses/shades/sunnies: aviators',
      'glasses/spectacles/eyeglasses',
      'headband/hairband | scrunchie/hair tie | hair clip/barrette',
      'socks',
      'tights/pantyhose | stockings',
      'wallet/card holder',
      'key ring/key chain',
      'umbrella',
    ],
  },
  {
    category: null,
    kinds: [
      'suit: tuxedo/tux, trouser suit/pantsuit',
      'tracksuit',
      'swimwear: swimsuit/bathing suit/swimming costume, bikini/bikini top/bikini bottoms, trunks/swim shorts | wetsuit',
      'pyjamas/pajamas/pjs | nightdress/nightgown/nightie',
      'dressing gown/bathrobe',
      'bra: bralette',
      'underwear: briefs/knickers/panties/underpants, boxers/boxer shorts',
    ],
  },
];

/** Each is a colour and, after the colon, its shades. */
export const COLOURS = [
  'black/noir',
  'white: ivory, cream/off white/ecru',
  'grey/gray: charcoal/anthracite, slate',
  'blue: navy, indigo, cobalt, sky, turquoise/aqua',
  'green: olive, khaki, sage, emerald, forest, mint, lime, teal',
  'red: burgundy/maroon/wine/oxblood, scarlet, crimson, cherry',
  'pink: blush, fuchsia/magenta, coral, salmon',
  'purple: lilac/lavender, violet, plum, mauve',
  'yellow: mustard, lemon',
  'orange: rust/terracotta, peach',
  'brown: tan/cognac, chocolate, camel',
  'beige: sand, stone, oat/oatmeal, taupe, nude',
  'gold/golden',
  'silver',
];

/** A garment that has one of these is not like one that lacks it. */
export const PATTERNS = [
  'stripe/striped/stripy/stripey',
  'pinstripe/pinstriped',
  'check/checked/checkered/plaid/tartan/gingham',
  'floral/flowery/flowered',
  'polka dot/polka/spotted/spotty/dotted',
  'leopard',
  'sequin/sequinned/sequined',
  'tie dye/tie dyed',
];

/** Other words that people write in several ways. */
export const SAME_WORDS = [
  'denim/jean',
  'wool/woollen/woolen/woolly',
  'sleeve/sleeved',
  'heel/heeled',
];

const words = (text: string) => new Set(text.split(' '));

/** Without the plural ending they are not garments: "short sleeves", "flat cap", "block heel". */
export const ONLY_PLURAL = words(
  'shorts tights flats glasses slacks shades trunks briefs braces cords corduroys sweats jeans ' +
    'denims khakis flares heels oxfords pearls platforms bottoms cargos',
);

/** Garments only where no other is named: "a grey knit", but "jumper, cable knit". */
export const ALSO_DESCRIBES = words(
  'knit jersey flannel fleece waterproof breton halter chain basket longsleeve crewneck ' +
    'buttondown buttonup biker moto converse levi van airmax airforce docmarten drmarten',
);

/** After one of these a garment's name only describes: "boot cut", "coat hanger", "dress it up". */
export const AFTER_A_DESCRIPTION = words(
  'sleeve neck cut strap waist leg length collar toe hem front style detail print button loop ' +
    'buckle zip trim lining hardware charm hanger rack polish tree box case liner clip pin light it up down',
);

export const FILLERS = words(
  'a an the my some another this these new pair of i im m want need looking thinking about buy ' +
    'buying little plain basic classic simple nice cute lovely women womens woman men mens ladies unisex colour color coloured colored',
);
