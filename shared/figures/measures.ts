import { say, type Wording } from '@/shared/language';
import type { Thing } from './common';

/** Parts: hourHand, minuteHand, secondHand, sweep, number:1 to number:12. */
export interface ClockFigure {
  kind: 'clock';
  hour: number;
  minute: number;
  second?: number;
  /** A display such as 14:05 in place of the dial; its parts are hours and minutes. */
  digital?: boolean;
  /** Shades the next so many minutes. */
  sweep?: number;
  /** Hands on: the minute hand moves by so many minutes; 5 by default. */
  snap?: 1 | 5 | 30;
}

/** One month, Monday first. Parts: day:N, weekday:1 (Monday) to weekday:7. */
export interface CalendarFigure {
  kind: 'calendar';
  year: number;
  month: number;
  ringed?: number[];
  /** The page is torn off after this day. */
  until?: number;
}

/** Renminbi. Parts: piece:N. */
export interface MoneyFigure {
  kind: 'money';
  /** Up to 12 notes and coins, in yuan: 100, 50, 20, 10, 5, 1, 0.5, 0.1, 0.05, 0.02 or 0.01. */
  pieces: number[];
}

/** Parts: object, start, end (with an object), unit:N (from mark N to the next). */
export interface RulerFigure {
  kind: 'ruler';
  /** The last mark, in centimetres; at most 15 after the first. */
  to: number;
  /** The first mark, for a broken ruler. */
  from?: number;
  /** Millimetre ticks, which can be read on rulers of up to 8 cm. */
  millimetres?: boolean;
  object?: { from: number; to: number; look?: 'pencil' | 'ribbon' | 'segment' };
}

export interface Graduated {
  max: number;
  /** Between numbered marks. */
  step: number;
  /** Small gaps in each step; 1 by default. */
  divisions?: number;
  value: number;
  unit?: Wording;
}

/** A weighing scale with a dial. Parts: pointer, scale. */
export interface DialFigure extends Graduated {
  kind: 'dial';
  /** What lies in the pan. */
  thing?: Thing;
  /** Ten small things lie piled in the pan. */
  heap?: boolean;
}

/** Parts: level, scale, zero. */
export interface GaugeFigure extends Graduated {
  kind: 'thermometer' | 'jug';
  min?: number;
  /** A stone lies at the bottom of a jug. */
  stone?: boolean;
}

/** A weight with its label ("50 g", "x"), or some things. */
export type Load = Wording | { thing: Thing; count: number };

/** Up to 8 objects a pan. Parts: left, right. */
export interface BalanceFigure {
  kind: 'balance';
  left: Load[];
  right: Load[];
  /** Level when left out. */
  heavier?: 'left' | 'right';
}

export const lastDayShown = ({ year, month, until }: CalendarFigure) =>
  until ?? new Date(Date.UTC(year, month, 0)).getUTCDate();

const MONTHS = 'January February March April May June July August September October November December'.split(' ');

export const monthName = (month: number) => say(`${month}月`, MONTHS[month - 1] ?? '');

export const twoDigits = (value: number) => String(value).padStart(2, '0');

/** How far round from 12 each hand stands, as a share of a turn. */
export const handTurns = ({ hour, minute, second = 0 }: ClockFigure) => ({
  hour: ((hour % 12) + minute / 60) / 12,
  minute: (minute + second / 60) / 60,
});

/** What is printed on a note or coin. */
export function faceValue(yuan: number) {
  if (yuan >= 1) return { count: yuan, unit: say('元', 'yuan') };
  return yuan >= 0.1
    ? { count: Math.round(yuan * 10), unit: say('角', 'jiao') }
    : { count: Math.round(yuan * 100), unit: say('分', 'fen') };
}
