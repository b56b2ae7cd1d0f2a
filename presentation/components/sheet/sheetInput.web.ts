import { TextInput } from 'react-native';

/** The sheet's own input throws in a browser, which moves fields above the keyboard anyway. */
export const SHEET_INPUT = { Input: TextInput };
