import { type LookTags, tagsFromNames } from '@lookbook/core/looks/tags';

/** How the sample client treats a Look. */
export type Habit = 'staple' | 'loved' | 'sometimes' | 'forgotten' | 'unworn' | 'archived';

export interface Outfit extends LookTags {
  pieces: string[];
  notes: string;
}

/** Each line is `pieces | tags | notes`. */
const outfits = (table: string): Outfit[] =>
  table
    .trim()
    .split('\n')
    .map(row => {
      const [pieces = '', tags = '', notes = ''] = row.split('|').map(cell => cell.trim());
      return { pieces: pieces.split(', '), ...tagsFromNames(tags.split(' ')), notes };
    });

export const CLIENT_OUTFITS: Record<Habit, Outfit[]> = {
  staple: outfits(`
black blazer, white tee, straight jeans, black loafers, tan tote, watch | work casual mild cool confident | The one for days with no time to think. Push the sleeves up.
camel coat, black roll neck, black trousers, black ankle boots, burgundy crossbody | work cold polished confident | Leave the coat open. A thermal fits under the roll neck.
Breton top, straight jeans, red ballet flats, straw basket, sunglasses | casual mild warm relaxed weekend | Half-tuck at the front.
ivory cable knit, indigo jeans, brown ankle boots, tan crossbody, rust beanie | casual cold cool cosy weekend | Thick socks, or the boots rub.
sky linen shirt, white linen trousers, tan sandals, straw basket, sunglasses | work travel hot warm relaxed | Creases by noon and looks better for it.
trench coat, blue striped shirt, indigo jeans, tan loafers, tan tote | work mild cool rainy polished | Tie the belt, never buckle it.`),
  loved: outfits(`
check blazer, oat roll neck, chocolate satin skirt, brown ankle boots, tan tote, gold hoops | work cool polished | Three compliments before lunch.
floral wrap dress, red ballet flats, straw basket, gold hoops | casual event warm playful | Pin the neckline.
navy blazer, Breton top, ecru jeans, tan loafers, tan crossbody, watch | work mild confident | Works for a client lunch too.
herringbone coat, red jumper, straight jeans, black loafers, black tote | casual cold playful confident | Red lipstick to match.
terracotta sundress, tan sandals, straw basket, sun hat | casual travel hot relaxed holiday | Packs down to nothing.
black blazer, black slip dress, black heels, black clutch | evening mild cool confident dinner | Blazer over the shoulders.
forest cardigan, camel trousers, tan loafers, burgundy crossbody, watch | work cool cosy polished | Buttoned up and worn as a top.
white shirt, rust pleated skirt, tan sandals, tan tote, gold hoops | work warm polished | Knot the shirt at the waist.`),
  forgotten: outfits(`
emerald slip dress, gold heels, black clutch, gold hoops | event evening warm confident wedding | Steam it the night before. Take flats for later.
suede jacket, ivory camisole, indigo jeans, brown ankle boots, tan crossbody, sunglasses | evening casual mild confident | Only when there is no rain forecast.
lilac cardigan, ecru jeans, white trainers, straw basket, gold hoops | casual mild playful weekend | Felt like the first day of spring.
forest coat, ivory cable knit, check mini skirt, black ankle boots, burgundy crossbody | casual cold playful | With the thick black tights.
velvet blazer, blush silk shirt, pinstripe trousers, black heels, black tote, watch | work confident presentation | Wore this for the big pitch.`),
  unworn: outfits(`
camel coat, burgundy wrap dress, brown ankle boots, tan crossbody | evening cold polished dinner | Saving this for a birthday dinner.
denim jacket, gingham sundress, white trainers, straw basket | casual warm playful weekend | For the first picnic of the year.
mustard cable knit, navy pleated skirt, tan loafers, tan tote, watch | work cool playful | Tuck the front of the knit in.`),
  archived: outfits(`
lilac cardigan, denim mini skirt, white trainers, tan crossbody | casual warm playful | The skirt rides up on the bike.
black tee, olive trousers, black loafers, black tote | work mild relaxed | A bit flat.
mustard cable knit, check mini skirt, black ankle boots, black tote | casual cool playful | Too much going on.`),
  sometimes: outfits(`
linen blazer, sage tee, white linen trousers, tan sandals, tan crossbody, sunglasses | travel warm relaxed holiday |
forest coat, oat roll neck, ecru jeans, brown ankle boots, tan tote | casual cold polished | Winter white. Keep away from puddles.
white shirt, black trousers, black loafers, tan tote, watch | work mild warm polished | Two buttons open, cuffs turned once.
grey cashmere jumper, pinstripe trousers, white trainers, black tote, gold hoops | work cool relaxed |
navy blazer, white shirt, camel trousers, tan loafers, tan tote | work mild cool polished presentation | The safe choice for a first meeting.
check blazer, black roll neck, indigo jeans, black ankle boots, burgundy crossbody | work cool confident |
herringbone coat, grey cashmere jumper, black trousers, black ankle boots, black tote | work cold polished | Needs the hoops, or it is all grey.
camel coat, ivory cable knit, straight jeans, white trainers, tan crossbody | casual travel cold cosy | Warm enough for the early train.
trench coat, Breton top, black trousers, red ballet flats, black tote | work mild rainy playful | Swap to boots if it pours.
trench coat, grey cashmere jumper, polka dot skirt, black ankle boots, burgundy crossbody | work cool rainy polished |
trench coat, olive shirt dress, brown ankle boots, tan tote | work travel mild rainy relaxed |
blue striped shirt, ecru jeans, tan loafers, tan tote, sunglasses | work casual warm mild relaxed | Sleeves rolled to the elbow.
oat roll neck, rust pleated skirt, brown ankle boots, tan crossbody, gold hoops | work cool cosy | Looks best in October light.
red jumper, indigo jeans, black loafers, black tote, gold hoops | casual cool confident |
black roll neck, check mini skirt, black ankle boots, burgundy crossbody, gold hoops | evening cool cold playful |
white tee, linen shorts, tan sandals, straw basket, sun hat | casual hot relaxed holiday |
red striped tee, navy shorts, white trainers, straw basket, sunglasses | casual sport hot warm playful weekend | Good for cycling to the market.
sage tee, navy shorts, white trainers, sunglasses, tan crossbody | sport warm hot relaxed | Long walk kit.
sky linen shirt, linen shorts, tan sandals, tan crossbody, sun hat | travel hot relaxed holiday | Doubles as a beach cover-up.
striped shirt dress, tan sandals, tan tote, sunglasses | work hot warm polished | The only thing for the office in a heatwave.
olive shirt dress, tan sandals, straw basket, gold hoops | casual work warm relaxed |
gingham sundress, tan sandals, straw basket, sunglasses | casual hot playful holiday |
burgundy wrap dress, black heels, black clutch, gold hoops | evening event mild confident dinner | Double-knot the sash.
black camisole, chocolate satin skirt, gold heels, black clutch, gold hoops | evening warm confident dinner |
ivory camisole, olive trousers, tan sandals, tan crossbody, gold hoops | evening casual hot relaxed |
denim jacket, white tee, polka dot skirt, white trainers, burgundy crossbody | casual mild playful weekend |
denim jacket, floral wrap dress, white trainers, tan crossbody | casual mild playful | Trainers make it a daytime dress.
linen blazer, white tee, straight jeans, tan loafers, tan tote, sunglasses | work warm relaxed |
linen blazer, black camisole, black trousers, black heels, black clutch | evening warm polished |
black blazer, blush silk shirt, black trousers, black heels, black tote | work event mild polished presentation |
black blazer, Breton top, denim mini skirt, black loafers, burgundy crossbody | casual evening mild playful |
suede jacket, white tee, olive trousers, white trainers, tan tote | casual travel mild relaxed |
suede jacket, black roll neck, straight jeans, black ankle boots, black tote | casual cool confident |
forest cardigan, straight jeans, tan loafers, tan crossbody, gold hoops | casual cool cosy weekend |
mustard cable knit, indigo jeans, brown ankle boots, tan tote, rust beanie | casual cold cosy weekend | For muddy walks.
ivory cable knit, chocolate satin skirt, brown ankle boots, burgundy crossbody, gold hoops | evening cool cold cosy | Chunky with shiny always works.
herringbone coat, black slip dress, black ankle boots, black clutch | evening cold confident | Add the roll neck underneath below zero.
camel coat, blue striped shirt, pinstripe trousers, black loafers, tan tote | work cold cool confident | Stripe on stripe, and it works.
forest coat, grey cashmere jumper, indigo jeans, black ankle boots, tan crossbody | casual cold rainy cosy |
navy blazer, striped shirt dress, red ballet flats, tan tote | work mild playful |
white tee, navy pleated skirt, white trainers, tan crossbody, sunglasses | casual travel warm relaxed |
blush silk shirt, straight jeans, red ballet flats, burgundy crossbody, gold hoops | evening casual mild playful dinner | Pink and red together.
black tee, camel trousers, black loafers, black tote, watch | work warm confident |
red striped tee, ecru jeans, red ballet flats, straw basket, sunglasses | casual warm playful |
grey cashmere jumper, olive trousers, white trainers, tan tote, watch | travel cool mild cosy | The long-haul outfit.
check blazer, white shirt, straight jeans, tan loafers, burgundy crossbody | work mild cool polished |
lilac cardigan, navy pleated skirt, black loafers, black tote, gold hoops | work mild cosy |
sage tee, white linen trousers, tan sandals, straw basket, sun hat | casual hot relaxed |
camel coat, red jumper, check mini skirt, black ankle boots, black clutch | event cold playful | The December party outfit.
black slip dress, tan sandals, straw basket, sunglasses | casual evening hot relaxed holiday | Dressed down for the seaside.
white shirt, denim mini skirt, red ballet flats, tan crossbody, sunglasses | casual warm playful |
herringbone coat, oat roll neck, camel trousers, brown ankle boots, tan tote | work cold cosy polished |`),
};

/** What the sample stylists put together, mostly from pieces that are seldom worn. */
export const STYLIST_OUTFITS = outfits(`
forest coat, blush silk shirt, camel trousers, tan loafers, burgundy crossbody | work cold cool confident | Your green coat deserves weekdays. Blush softens it, and the camel keeps it office-ready.
black blazer, emerald slip dress, black loafers, black tote | work evening mild cool confident | Flat shoes and a blazer take the wedding dress to dinner, or even to work.
suede jacket, oat roll neck, rust pleated skirt, brown ankle boots, tan tote | work cool cold cosy | One family of warm tones, top to toe. Let the textures make the contrast.
navy blazer, red jumper, pinstripe trousers, black loafers, black tote | work cold playful | You reach for work Looks on cold days and own few. Let the red cuffs show.
trench coat, lilac cardigan, indigo jeans, red ballet flats, tan crossbody | casual mild rainy playful | Lilac and red lift a grey day. Button the cardigan and tuck it in.`);
