import { createContext } from 'react';
import { TextInput } from 'react-native';

/** The text input to use here. A bottom sheet follows the keyboard only for its own. */
export const InputContext = createContext(TextInput);
