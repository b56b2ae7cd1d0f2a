import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { Lettering } from './artwork';
import { POSTER_FRAME } from './formats';
import { MEASURE } from './lettering/typesetting';

type Props = { lettering: Lettering; coverWidth: number };

/** In ems. Tall enough that no accent or descender is clipped. */
const LINE_HEIGHT = 1.5;
/** Each of our typefaces has its baseline about 0.355 em under the middle of the line. */
const BASELINE = LINE_HEIGHT / 2 + 0.355;
const MARGIN = (POSTER_FRAME.width - MEASURE) / 2;

/** Native text, not SVG text, so that the platform shapes joined and right-to-left scripts. */
export function CoverLettering({ lettering, coverWidth }: Props): ReactElement[] {
  const scale = coverWidth / POSTER_FRAME.width;
  return lettering.lines.map(({ text, size, baseline, typeface }, row) => (
    <Text
      key={row}
      allowFontScaling={false}
      style={[
        styles.line,
        lettering.centred && styles.centred,
        !typeface.family && styles.systemBold,
        {
          color: lettering.colour,
          fontFamily: typeface.family,
          fontSize: size * scale,
          lineHeight: size * scale * LINE_HEIGHT,
          top: (baseline - size * BASELINE) * scale,
          left: lettering.centred ? 0 : MARGIN * scale,
        },
      ]}
      numberOfLines={1}
      ellipsizeMode="clip"
    >
      {text}
    </Text>
  ));
}

const styles = StyleSheet.create({
  line: { position: 'absolute', right: 0, includeFontPadding: false, userSelect: 'none' },
  centred: { textAlign: 'center' },
  systemBold: { fontWeight: '700' },
});
