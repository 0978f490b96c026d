import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** This long away from the screen was a rest in itself. */
const REAL_BREAK_MS = 5 * 60_000;

/** One child's unbroken time at the screen. */
interface Stretch {
  childId: string | null;
  startedAt: number;
  lastSeenAt: number;
}

const initialState: Stretch = { childId: null, startedAt: 0, lastSeenAt: 0 };

export const minutesAtScreen = ({ startedAt, lastSeenAt }: Stretch) => Math.floor((lastSeenAt - startedAt) / 60_000);

export const rest = createSlice({
  name: 'rest',
  initialState,
  reducers: {
    childSeen(stretch, { payload: { childId, at } }: PayloadAction<{ childId: string; at: number }>) {
      const isUnbroken = stretch.childId === childId && Math.abs(at - stretch.lastSeenAt) < REAL_BREAK_MS;
      return { childId, startedAt: isUnbroken ? stretch.startedAt : at, lastSeenAt: at };
    },
    childRested: (stretch) => ({ ...stretch, startedAt: stretch.lastSeenAt }),
  },
});

export const { childSeen, childRested } = rest.actions;
