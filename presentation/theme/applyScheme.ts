import { setBackgroundColorAsync } from 'expo-system-ui';
import { COLOURS, type Scheme } from '../constants/colours';

/** Themes what lies outside React: the window behind a rotation or a transition. */
export function applyScheme(scheme: Scheme): void {
  void setBackgroundColorAsync(COLOURS[scheme].bg);
}
