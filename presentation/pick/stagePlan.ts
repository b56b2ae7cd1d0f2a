export interface StagePlan {
  /** Tall puts the cover above the words. Wide and squat put it beside them. */
  shape: 'tall' | 'wide' | 'squat';
  coverWidth: number;
}

const WIDE = { width: 700, height: 400 };
/** The facts, a name, two lines of plot, three of reason, and the buttons. */
const BENEATH_COVER = 262;
const WING = 70;
const COVER = { squat: 88, smallest: 130, largest: 340 };

/** The largest cover that leaves the whole suggestion and its buttons on screen. */
export function planStage(width: number, height: number): StagePlan {
  if (width >= WIDE.width && height >= WIDE.height && width > height) {
    const coverWidth = Math.min(height * 0.6, width * 0.4, COVER.largest);
    return { shape: 'wide', coverWidth: Math.floor(coverWidth) };
  }
  const coverWidth = Math.min((height - BENEATH_COVER) / 1.5, width - 2 * WING, COVER.largest);
  return coverWidth < COVER.smallest
    ? { shape: 'squat', coverWidth: COVER.squat }
    : { shape: 'tall', coverWidth: Math.floor(coverWidth) };
}
