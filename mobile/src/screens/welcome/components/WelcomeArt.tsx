import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { artwork, colors, sizes } from '#/theme';

const SHIRT = 'M46 20q14 9 28 0l17 6 13 23-13 7-7-11v35H36V45l-7 11-13-7 13-23z';
const JUMPER = 'M47 19q13 9 26 0l16 6q5 2 7 9l11 42-11 3-12-35v36H36V44L24 79l-11-3 11-42q2-7 7-9z';
const TROUSERS = 'M39 83h42l5 62H65l-5-41-5 41H34z';
const SKIRT = 'M41 83h38l14 54q-33 10-66 0z';
const DRESS = 'M45 16h5q3 15 10 15t10-15h5q1 16 7 24l-7 24 24 74q-39 13-78 0l24-74-7-24q6-8 7-24z';

const CARDS = [
  {
    place: 'translate(8 44) rotate(-9)',
    ground: colors.surface,
    clothes: [
      [JUMPER, artwork.olive],
      [SKIRT, colors.control],
    ],
  },
  { place: 'translate(214 25) rotate(9)', ground: colors.chip, clothes: [[DRESS, artwork.rust]] },
  {
    place: 'translate(98 6) scale(1.2)',
    ground: colors.tile,
    clothes: [
      [SHIRT, colors.page],
      [TROUSERS, artwork.denim],
    ],
  },
] as const;

/** Three Looks, fanned out. */
export function WelcomeArt() {
  return (
    <View aria-hidden style={styles.art}>
      <Svg viewBox="0 0 340 210" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {CARDS.map(({ place, ground, clothes }) => (
          <G key={place} transform={place}>
            <Rect
              width={120}
              height={160}
              rx={12}
              fill={ground}
              stroke={colors.page}
              strokeWidth={3}
            />
            {clothes.map(([outline, cloth]) => (
              <Path
                key={outline}
                d={outline}
                fill={cloth}
                stroke={cloth}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ art: { flexGrow: 1, minHeight: sizes.multilineField } });
