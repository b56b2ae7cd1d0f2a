/** Drawings keep the same inks in both themes, so each of these reads on dark and on cream. */
export const INKS = {
  night: '#13100D',
  cabinet: '#352E27',
  metal: '#807465',
  paper: '#E9D9B8',
  bulb: '#FFF7E6',
  amber: '#FFB43C',
  orange: '#F08A1C',
  coral: '#E8552F',
  red: '#C7331E',
  maroon: '#8A1C13',
};
