import { Platform } from 'react-native';

export const colors = {
  page: '#FFFFFF',
  /** Cards and fields. */
  surface: '#F2EFEC',
  /** Behind photos, and the footer pill. */
  tile: '#EEE6DF',
  divider: '#EEE6DF',
  outline: '#8A827A',
  chip: '#E0D2C4',
  chipSelected: '#5B5550',
  /** Primary buttons, toasts and the menu. */
  control: '#1D1F23',
  text: '#1D1F23',
  textMuted: '#5B5550',
  textOnControl: '#F2EFEC',
  highlight: '#4CF4D3',
  positive: '#16A085',
  danger: '#BB251A',
  dangerSurface: '#F9E9E7',
  /** Behind a label or an icon that lies on a photo. */
  overPhoto: 'rgba(255, 255, 255, 0.92)',
  scrim: 'rgba(29, 31, 35, 0.6)',
  dividerOnControl: 'rgba(242, 239, 236, 0.16)',
  clear: 'transparent',
} as const;

/** The clothes in the welcome picture. */
export const artwork = { olive: '#76805B', rust: '#B4613F', denim: '#3F5673' } as const;

/** The colours that text and icons may take. */
export const tones = {
  default: colors.text,
  muted: colors.textMuted,
  danger: colors.danger,
  inverse: colors.textOnControl,
  highlight: colors.highlight,
} as const;

export type Tone = keyof typeof tones;

const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 52, letterSpacing: -0.8 },
  title: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 32, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const;

/** How far text grows with the system setting where its box cannot: badges, headers, captions. */
export const TIGHT_FONT_SCALE = 1.2;
/** How far it grows in titles, and in what is pinned above or below a page. */
export const PINNED_FONT_SCALE = 1.5;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  control: 8,
  tile: 12,
  button: 16,
  sheet: 16,
  dialog: 24,
  full: 999,
} as const;

export const sizes = {
  target: 44,
  button: 56,
  header: 68,
  footer: 72,
  footerItem: 76,
  floatingButton: 48,
  chip: 32,
  /** The line of text beneath a tile's photo. */
  tileCaption: 26,
  rowPhoto: 64,
  pieceSuggestion: 80,
  piecePicture: 120,
  tileButton: 28,
  icon: 24,
  iconSmall: 16,
  iconTiny: 12,
  iconStroke: 1.75,
  avatar: 44,
  avatarLarge: 88,
  progress: 4,
  border: 1,
  selectionBorder: 3,
  multilineField: 112,
  /** Left below a page's last control, so that it can be scrolled clear of a toast. */
  toastRoom: 80,
  dialog: 300,
  drawer: 300,
  /** The widest that a column of text or a form grows on a tablet. */
  readable: 600,
} as const;

export const grid = {
  gap: 4,
  margin: 12,
  /** Width over height. A standing figure fits from head to shoes. */
  tileRatio: 2 / 3,
  /** A garment is squatter than the figure that wears it. */
  pieceRatio: 3 / 4,
  minColumns: 3,
  /** Another column is added whenever tiles can stay this wide. */
  roomyTile: 150,
} as const;

export const shadows = {
  raised: { boxShadow: '0 4px 16px rgba(91, 85, 80, 0.16)' },
  thumb: { boxShadow: '0 1px 3px rgba(91, 85, 80, 0.2)' },
} as const;

export const opacities = { disabled: 0.4, pressed: 0.8 } as const;

export const motion = {
  quick: 120,
  exit: 250,
  enter: 350,
  toast: 4000,
  /** How long a toast's place still takes taps that were meant for it. */
  toastGrace: 700,
  pressScale: 0.97,
  useNativeDriver: Platform.OS !== 'web',
} as const;
