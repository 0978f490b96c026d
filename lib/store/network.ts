import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const network = createSlice({
  name: 'network',
  initialState: { online: true },
  reducers: {
    serverReached(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
});

export const { serverReached } = network.actions;
