import { Fraunces_600SemiBold_Italic } from '@expo-google-fonts/fraunces/600SemiBold_Italic';
import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { HankenGrotesk_500Medium } from '@expo-google-fonts/hanken-grotesk/500Medium';
import { HankenGrotesk_700Bold } from '@expo-google-fonts/hanken-grotesk/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_FILES = {
  Fraunces_700Bold,
  Fraunces_600SemiBold_Italic,
  HankenGrotesk_500Medium,
  HankenGrotesk_700Bold,
};

function face(fontFamily: keyof typeof FONT_FILES) {
  return (fontSize: number, lineHeight: number, letterSpacing = 0): TextStyle => ({
    fontFamily,
    fontSize,
    lineHeight,
    letterSpacing,
  });
}

const serif = face('Fraunces_700Bold');
const italic = face('Fraunces_600SemiBold_Italic');
const plain = face('HankenGrotesk_500Medium');
const bold = face('HankenGrotesk_700Bold');

export const TYPE = {
  figure: serif(48, 52, -1),
  display: serif(32, 36, -0.6),
  title: serif(24, 28, -0.4),
  heading: serif(19, 24, -0.2),
  subheading: serif(16, 21, -0.2),
  voice: italic(17, 23),
  button: bold(16, 21),
  /** Under 16, Safari zooms the page when a field takes focus. */
  field: plain(16, 21),
  body: plain(15, 21),
  bodyBold: bold(15, 21),
  chip: bold(14, 18),
  caption: plain(13, 18),
  captionBold: bold(13, 18),
  small: plain(12, 15),
  smallBold: bold(12, 15),
  tab: bold(11, 14),
  overline: { ...bold(11, 14, 1), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof TYPE;

/** Letters that fill a tile of the given size: avatars and service marks. */
export const MONOGRAM = {
  serif: (tile: number): TextStyle => serif(tile * 0.44, tile * 0.6),
  sans: (tile: number): TextStyle => bold(tile * 0.5, tile * 0.66),
};
