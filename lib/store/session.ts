import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface PendingCode {
  identifier: string;
  purpose: 'signIn' | 'reset' | 'proof';
  sentAt: number;
}

interface Session {
  accountId: string | null;
  /** The child who is learning on this phone. */
  childId: string | null;
  /** Never saved: a restart shuts the gate. */
  parentGateOpen: boolean;
  /** The last unused one-time code request. Persisted because the OS may kill the app while the parent reads the code. */
  pendingCode?: PendingCode;
}

const initialState: Session = { accountId: null, childId: null, parentGateOpen: false };

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<string>) => ({ ...initialState, accountId: payload }),
    signedOut: () => initialState,
    childChosen(state, { payload }: PayloadAction<string>) {
      state.childId = payload;
    },
    childRemoved(state, { payload }: PayloadAction<string>) {
      if (state.childId === payload) state.childId = null;
    },
    parentGateMoved(state, { payload }: PayloadAction<{ open: boolean }>) {
      state.parentGateOpen = payload.open;
    },
    pendingCodeChanged(state, { payload }: PayloadAction<PendingCode | undefined>) {
      state.pendingCode = payload;
    },
  },
});

export const { signedIn, signedOut, childChosen, childRemoved, parentGateMoved, pendingCodeChanged } = session.actions;
