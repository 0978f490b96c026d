import { block, disc, HUES, line, oval, shape, TINTS } from './shapes';

const { red, orange, yellow, green, blue, pink, brown, black, grey, white } = HUES;
const { wood, card, sky, lime, silver } = TINTS;

const LONG_SLEEVES = 'M12 4h8l6 3l4 17l-4 1l-3-11v14H9V14L6 25l-4-1L6 7z';
const eyes = (y: number, apart: number) => [disc(16 - apart, y, 0.9, black), disc(16 + apart, y, 0.9, black)];

/** Everyday things that have no emoji, as layers on a 32 by 32 grid. */
export const THINGS: Record<string, string[]> = {
  ball: [
    disc(16, 16, 13, yellow),
    shape('M16 3a13 13 0 0 0 0 26C9 22 9 10 16 3', red),
    shape('M16 3a13 13 0 0 1 0 26c7-7 7-19 0-26', blue),
  ],
  bamboo: [
    line('M11 3v26M19 7v22', lime, 3.5),
    line('M9 9h4M9 16h4M9 23h4M17 13h4M17 21h4', green),
    shape('M21 13q2-6 9-6q-3 6-9 6M21 21q4-4 9-2q-4 4-9 2M9 16q-6-1-7-7q6 1 7 7', green),
  ],
  blackboard: [
    block(1, 5, 30, 21, wood),
    block(3, 7, 26, 17, '#1f4d3a', 0),
    line('M7 19l3-8l3 8M8 16.5h4M17 11v8h2a2 2 0 0 0 0-4a2 2 0 0 0 0-4zM17 15h2M23 23h4', white),
  ],
  bottle: [
    shape('M14 5h4v3l4 5v15q0 2-2 2h-8q-2 0-2-2V13l4-5z', sky),
    block(13, 2, 6, 4, blue),
    block(10, 17, 12, 6, blue, 0),
  ],
  bowl: [block(11, 23, 10, 4, blue), shape('M2 11h28a14 14 0 0 1-28 0', blue), oval(16, 11, 14, 4, sky)],
  bridge: [
    block(1, 22, 30, 7, sky),
    shape('M1 25v-8q15-10 30 0v8h-6a9 9 0 0 0-18 0z', grey),
    line('M2 16v-4q14-9 28 0v4M9 13V9M16 12V8M23 13V9', red, 1.3),
  ],
  button: [disc(16, 16, 13, blue), disc(16, 16, 10, sky), line('M13 13h.1M19 13h.1M13 19h.1M19 19h.1', white, 3.2)],
  cup: [
    line('M22 12h3a4 5 0 0 1 0 10h-3', blue, 2.5),
    shape('M4 8h19v15q0 5-5 5H9q-5 0-5-5z', blue),
    oval(13.5, 8, 9.5, 2.5, sky),
  ],
  desk: [
    block(3, 15, 2.5, 14, wood),
    block(18, 15, 11, 14, card),
    line('M18.5 22.5h10M22 19.5h3M22 25.5h3', brown),
    block(1, 13, 30, 3, wood),
    block(5, 10.5, 10, 2.5, blue, 0.5),
    block(6, 8, 8, 2.5, red, 0.5),
    line('M23 9l-1-5M25 9l1-5', orange),
    block(21.5, 8, 5, 5, green, 0.5),
  ],
  doll: [
    line('M14 24v5M18 24v5M8 19l6-4h4l6 4', card, 2.4),
    shape('M13 14h6l5 11H8z', pink),
    line('M9 7l-2 4M23 7l2 4', brown, 3.5),
    disc(16, 8, 6.5, brown),
    oval(16, 9.8, 5, 4.6, card),
    ...eyes(9, 2),
    line('M14.5 11.7q1.5 1 3 0M9 5l2 2M23 5l-2 2M12.5 18h7', red),
  ],
  eraser: [
    shape('M3 19L18 4q1-1 2 0l9 9q1 1 0 2L17 27H9l-6-6q-1-1 0-2', pink),
    shape('M10 12l8-8q1-1 2 0l9 9q1 1 0 2l-8 8z', blue),
    line('M20 28h3M26 28h4', grey),
  ],
  eye: [
    shape('M2 18q14-16 28 0q-14 14-28 0', white),
    disc(16, 17.5, 6, brown),
    disc(16, 17.5, 3, black),
    disc(18, 15.5, 1.2, white),
    line('M2 18q14-16 28 0q-14 14-28 0M8 12.5L6 9M16 10V6M24 12.5L26 9', black, 1.3),
  ],
  fork: [line('M11.5 3v7a4.5 4 0 0 0 9 0V3M14.5 3v10M17.5 3v10', grey, 1.6), line('M16 14v15', grey, 3)],
  grass: [
    shape('M4 28Q5 18 1 12q7 4 9 12q0-12 6-20q0 12 2 19q3-9 12-12q-5 7-4 17z', green),
    shape('M7 28q2-10 0-19q6 7 7 15q3-11 9-17q-3 10-2 18q4-6 10-6q-4 4-4 9z', lime),
  ],
  'green-bean': [
    line('M7 6q-3 14 8 22M14 5q-1 13 9 21M21 5q0 10 8 16', lime, 3.4),
    line('M7 5l1-3M14 4V2M21 4V2M7 9q-1 10 6 17M14 8q0 10 7 16M21 8q1 7 6 11', green, 0.7),
  ],
  'greeting-card': [
    shape('M7 7l16-5v22L7 29z', silver),
    block(7, 7, 19, 22, red),
    shape('M16.5 21c-9-6-3-11 0-7c3-4 9 1 0 7', yellow),
    line('M12 25h9', white),
  ],
  hill: [shape('M11 26q9-22 20 0z', green), shape('M1 26q10-32 23 0z', lime)],
  jacket: [
    shape(LONG_SLEEVES, blue),
    shape('M12 3h8l2 6l-6-2l-6 2z', sky),
    line('M16 8v19.5M11 22l2-3M21 22l-2-3', white),
  ],
  lake: [
    shape('M2 15l7-10l6 7l6-8l9 11z', green),
    block(1, 13, 30, 16, lime, 4),
    oval(16, 21, 13, 6, sky),
    line('M9 20h5M17 23h6', white),
  ],
  lamp: [line('M16 16v11', brown, 2), block(9, 26, 14, 3, brown), shape('M11 3h10l5 14H6z', yellow)],
  nurse: [
    shape('M5 30q0-8 8-8h6q8 0 8 8z', pink),
    disc(16, 14, 8.5, brown),
    oval(16, 16.5, 6.5, 7, '#ffc83d'),
    shape('M8 4q8-4 16 0l-2 7H10z', pink),
    line('M16 4.5v4M14 6.5h4M12 24l4 3l4-3', white, 1.5),
    ...eyes(15.5, 2.6),
    line('M14 19.5q2 1.5 4 0', brown),
  ],
  'pencil-case': [
    line('M10 15L8 7', yellow, 3),
    line('M16 15V6', green, 3),
    line('M22 15l2-8', red, 3),
    shape('M6.5 7L7 3l2.5 3.2M14.5 5.5L16 2l1.5 3.5M22.5 6.2L25 3l.5 4', brown),
    block(2, 13, 28, 13, blue, 4),
    line('M5 17h21v4', white),
  ],
  pillow: [shape('M2 7q14 3 28 0q-3 9 0 18q-14-3-28 0q3-9 0-18', sky), line('M8 12q-1 4 0 8M24 12q1 4 0 8', white)],
  plate: [oval(16, 17, 15, 10, blue), oval(16, 16.6, 13.8, 8.8, '#e6f4ff'), oval(16, 17, 9, 5, white)],
  pumpkin: [
    line('M16 9q0-4 3-5', green, 2.5),
    block(2, 8, 28, 21, orange, 10),
    line('M12 9.5q-9 9 0 18M20 9.5q9 9 0 18M16 9.5v18', '#d95f10'),
  ],
  pyramid: [
    shape('M16 5L1 26l19 2z', card),
    shape('M16 5l4 23l11-4z', wood),
    line('M12 12h5M8 17h10M5 22h13', wood, 0.6),
  ],
  river: [
    block(2, 2, 28, 28, lime, 4),
    shape('M17 2h5c-12 8 14 13 0 28H7c16-13-8-19 10-28', sky),
    line('M16 12l2 2M19 22l-2 4', white),
  ],
  shelf: [
    line('M7 21v6l4-6M25 21v6l-4-6', brown, 1.4),
    block(1, 18, 30, 3.5, wood),
    block(5, 8, 3, 10, red, 0.5),
    block(8.5, 10, 3, 8, blue, 0.5),
    block(22, 13, 5, 5, green),
  ],
  shirt: [
    shape(LONG_SLEEVES, sky),
    shape('M12 3l4 4l4-4l2 5l-3 2l-3-3l-3 3l-3-2z', white),
    line('M16 12h.1M16 16h.1M16 20h.1M16 24h.1', white, 1.5),
    block(18.5, 13, 3, 3.5, blue, 0.5),
  ],
  skirt: [
    shape('M10 9h12l8 16q-14 5-28 0z', pink),
    block(9.5, 6, 13, 3.5, red),
    line('M13 12L9 25M16 12v14M19 12l4 13', white),
  ],
  stairs: [shape('M2 29v-6h7v-6h7v-6h7V5h7v24z', card), line('M2.5 23H9M9.5 17H16M16.5 11H23M23.5 5h6', brown, 1.6)],
  sweater: [
    shape(LONG_SLEEVES, red),
    line('M12.5 4.5q3.5 4 7 0M10 16l2-2l2 2l2-2l2 2l2-2l2 2M10 19h12M10 26h12', white),
  ],
  swing: [line('M2 29L6 4h20l4 25', wood, 2), line('M12 5v16M20 5v16', grey), block(9.5, 21, 13, 2.5, red)],
  table: [
    line('M9 15v8M23 15v8', brown, 2),
    line('M4 15v12M28 15v12', wood, 2.4),
    shape('M7 8h18l6 6H1z', card),
    block(1, 14, 30, 2.5, wood, 0),
  ],
  wind: [line('M3 12h14a3.5 3.5 0 1 0-3.5-4M2 17h23a4 4 0 1 0-3.5-6M5 22h13a3 3 0 1 1-3 4', sky, 2)],
  'zebra-crossing': [
    block(1, 5, 30, 22, '#4a4a4a', 2),
    ...[3.5, 9, 14.5, 20, 25.5].map((x) => block(x, 9, 3, 14, white, 0)),
  ],
};
