import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import type { Scheme } from '@/constants/theme';
import type { Language } from '@/shared/language';

interface Preferences {
  language: Language;
  theme: Scheme | 'system';
  /** Chimes and haptics. */
  sound: boolean;
  /** Whether the tutor speaks without being asked. */
  voice: boolean;
}

const initialState = (): Preferences => ({
  language: getLocales()[0].languageCode === 'zh' ? 'zh' : 'en',
  theme: 'system',
  sound: true,
  voice: true,
});

export const preferences = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferences.actions;
