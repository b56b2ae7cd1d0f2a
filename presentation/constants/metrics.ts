export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { field: 12, tile: 16, card: 20, sheet: 28, pill: 999 };

export const HEIGHT = { chip: 36, serviceChip: 40, control: 44, button: 52, topBar: 60 };

export const BREAKPOINT = { medium: 600, wide: 1024, widest: 1440 };

export const WIDTH = { rail: 232, form: 480, dialog: 520, readable: 760 };

export const MOTION = {
  pressScale: 0.97,
  pressMs: 100,
  changeMs: 180,
  reducedFadeMs: 120,
  sheetSpring: { damping: 28, stiffness: 280, mass: 1 },
};

/** Above this font scale, layouts switch to their large-text form and single-line bars stop growing. */
export const LARGE_FONT_SCALE = 1.3;
