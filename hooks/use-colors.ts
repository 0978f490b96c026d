import { createContext, useContext } from 'react';
import { PALETTES, type Palette, type Scheme } from '@/constants/theme';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = () => useContext(SchemeContext);

export const useColors = (): Palette => PALETTES[useScheme()];
