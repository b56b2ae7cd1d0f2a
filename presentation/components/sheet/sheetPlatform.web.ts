import { TextInput } from 'react-native';

/** The sheet's own input throws in a browser, which moves fields above the keyboard anyway. */
export const SHEET_INPUT = { Input: TextInput };

/**
 * The dialog takes focus while the sheet is still off screen, which would scroll a container with
 * overflow: hidden and leave the sheet too high. A detached sheet's container does not scroll.
 */
export const SHEET_PROPS = { detached: true, enableOverDrag: false };
