/** Five inks, like a screen print. `ink` is whichever of deep and pale reads on the field. */
export type Palette = Record<'field' | 'lead' | 'support' | 'deep' | 'pale' | 'ink', string>;

type FiveInks = [field: string, lead: string, support: string, deep: string, pale: string];

function darkField(...[field, lead, support, deep, pale]: FiveInks): Palette {
  return { field, lead, support, deep, pale, ink: pale };
}

function lightField(...[field, lead, support, deep, pale]: FiveInks): Palette {
  return { field, lead, support, deep, pale, ink: deep };
}

/** The order is part of the design: changing it changes covers. */
export const PALETTES = {
  vermilion: darkField('#C7331E', '#F6B93B', '#8A1C13', '#24130F', '#FFF3DC'),
  midnight: darkField('#1A3059', '#F2A93B', '#416DB0', '#0E1833', '#F5EBD3'),
  mustard: lightField('#EBB02E', '#CF3A1C', '#B06F16', '#2A1C12', '#FFF5DC'),
  paper: lightField('#E9D9B8', '#DB4526', '#357479', '#22212A', '#FFFAEE'),
  petrol: darkField('#0F565C', '#F47B4F', '#2F8F8B', '#082C31', '#F6EBCF'),
  blush: lightField('#F2B5A7', '#CF2F32', '#C9696B', '#37142A', '#FFF3E6'),
  cobalt: darkField('#2146B5', '#FF8A6B', '#6C93E8', '#101A50', '#FBF0DC'),
  plum: darkField('#502456', '#F3875A', '#944788', '#26102F', '#FCE6CF'),
  forest: darkField('#244C34', '#E9B949', '#5C8A54', '#10261A', '#F3EDD0'),
  tangerine: lightField('#EE7526', '#FFD36B', '#B53A16', '#2C150D', '#FFF1D8'),
  sky: lightField('#9CC7DA', '#E4482B', '#4684A8', '#12263D', '#FFF8E8'),
  oxblood: darkField('#701722', '#F0A06E', '#B9342E', '#2F0A11', '#F9E6D0'),
  charcoal: darkField('#363335', '#E8452D', '#77706A', '#1C1A1C', '#F1E8D6'),
  lilac: lightField('#B6A4DA', '#FBD95C', '#7055B0', '#22174A', '#FFF6EA'),
  sage: lightField('#B4BE96', '#D24A26', '#66794E', '#1C281B', '#FCF8E3'),
  cerise: darkField('#B52453', '#FFB35C', '#EC708A', '#330B26', '#FFEDE0'),
};

function mix(from: string, to: string, amount: number): string {
  const channels = [1, 3, 5].map((at) => {
    const level = (hex: string): number => parseInt(hex.slice(at, at + 2), 16);
    const blended = Math.round(level(from) * (1 - amount) + level(to) * amount);
    return blended.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Always dark, so that pale text reads on it without a scrim. */
export function lightsDown(palette: Palette): Palette {
  return {
    ...palette,
    field: mix(palette.deep, palette.support, 0.24),
    deep: mix(palette.deep, '#000000', 0.25),
    ink: palette.pale,
  };
}
