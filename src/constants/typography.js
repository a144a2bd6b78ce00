// The typefaces, which ship as assets, and the scale of text styles.
import { Lato_400Regular } from '@expo-google-fonts/lato/400Regular';
import { Lato_700Bold } from '@expo-google-fonts/lato/700Bold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Oswald_500Medium } from '@expo-google-fonts/oswald/500Medium';

export const FONT_FILES = { Lato_400Regular, Lato_700Bold, Montserrat_700Bold, Oswald_500Medium };

export const FONT = {
  text: 'Lato_400Regular',
  bold: 'Lato_700Bold',
  title: 'Montserrat_700Bold',
  figure: 'Oswald_500Medium',
};

const type = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const TYPE = {
  display: type(FONT.title, 26, 32),
  title: type(FONT.title, 21, 27),
  heading: type(FONT.bold, 16, 22),
  body: type(FONT.text, 15, 21),
  strong: type(FONT.bold, 15, 21),
  label: type(FONT.bold, 13, 18),
  caption: type(FONT.text, 13, 18),
  tiny: type(FONT.bold, 11, 14),
  figureSmall: type(FONT.figure, 22, 30),
  figure: type(FONT.figure, 30, 40),
  figureLarge: type(FONT.figure, 40, 52),
  figureHuge: type(FONT.figure, 68, 86),
  figureGiant: type(FONT.figure, 92, 112),
};
