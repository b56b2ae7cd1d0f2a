import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

export const SHEET_INPUT = { Input: BottomSheetTextInput };

export const SHEET_PROPS = {};
