import type { Figure } from '@/content/maths/kit';

/** Two travellers' distances up to where they meet, cut into `periods` when the time is known. */
export const meetingBar = (first: number, second: number, periods: number | undefined, whole: string): Figure => ({
  kind: 'barModel',
  bars: [
    {
      segments: [
        { size: first, pieces: periods, label: '→' },
        { size: second, pieces: periods, label: '←' },
      ],
      total: whole,
    },
  ],
});
