import { createContext, type ComponentType } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** Inside a phone's bottom sheet, a field must be the sheet's own for it to rise with the keyboard. */
export const InputContext = createContext<{ Input: ComponentType<TextInputProps> }>({
  Input: TextInput,
});
