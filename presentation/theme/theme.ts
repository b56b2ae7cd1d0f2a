import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLOURS, type Colours, type Scheme } from '../constants/colours';

/** Also wraps what sits on a backdrop, which is dark in both themes. */
export const SchemeContext = createContext<Scheme>('dark');

export function useColours(): Colours {
  return COLOURS[use(SchemeContext)];
}

/** Makes a style sheet for each theme, once, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(build(COLOURS.dark)),
    light: StyleSheet.create(build(COLOURS.light)),
  };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}
