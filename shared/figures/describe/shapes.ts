import type { ByKind } from '@/shared/figures/local';
import { squaresOf, type Side } from '@/shared/figures/solids';
import type { Phrases } from './phrases';
import { describePlane } from './plane';

const CHINESE_NAMES: Record<string, string> = {
  length: '长',
  width: '宽',
  height: '高',
  radius: '半径',
  diameter: '直径',
  front: '前面',
  back: '后面',
  left: '左面',
  right: '右面',
  top: '上面',
  bottom: '下面',
};

const named = (labels: Record<string, string | undefined> = {}, { say, list, words }: Phrases) =>
  list(Object.entries(labels).map(([name, text]) => words(say(CHINESE_NAMES[name] ?? '', name), text)));

const watcher = (eye: Side | undefined, { say }: Phrases) =>
  eye && say('眼睛和箭头表示看的方向', 'eyes and an arrow show where to look from');

export const SHAPE_DESCRIPTIONS = {
  plane: describePlane,
  angle: ({ label, protractor }, { say, words }) =>
    words(
      protractor ? say('放在量角器上的角', 'An angle on a protractor') : say('角', 'An angle'),
      label !== 'right' && label,
    ),
  map: ({ places }, { say, headed, list }) =>
    headed(
      say('平面图，从上往下每行是', 'A map, row by row from the top'),
      ...places.map((row) =>
        list(row.map((place) => (typeof place === 'string' ? place : (place?.label ?? say('路口', 'crossing'))))),
      ),
    ),
  bearings: ({ centre, places, scale }, { say, headed, list, words }) =>
    headed(
      say(`以${centre}为中心的方位图`, `A map of directions from ${centre}`),
      list(places.map(({ label }) => label)),
      scale && words(say('每段表示', 'each step stands for'), scale),
    ),
  solid: ({ solid, labels, faces, ruled, water, eye }, phrases) =>
    phrases.headed(
      // With nothing written on it, its name may be the question.
      labels || faces ? phrases.say(phrases.one(solid), `A ${solid}`) : phrases.say('立体图形', 'A solid shape'),
      named({ ...labels, ...faces }, phrases),
      ruled && phrases.say('由小方块摆成', 'built from small blocks'),
      Boolean(water) && phrases.say('里面有水', 'with water in it'),
      watcher(eye, phrases),
    ),
  cubes: ({ eye }, phrases) =>
    phrases.headed(phrases.say('用小正方体搭成的物体', 'A model built from cubes'), watcher(eye, phrases)),
  squares: ({ rows, marks = {} }, { say, headed, list }) =>
    headed(
      say('用小正方形拼成的图形', 'A shape made of squares'),
      list(squaresOf(rows).map(({ mark }) => mark !== '#' && (marks[mark] ?? mark))),
    ),
  boxNet: ({ faces = {}, labels }, phrases) =>
    phrases.headed(
      phrases.say('纸盒的展开图', 'A box unfolded flat'),
      phrases.list(Object.values(faces)),
      named(labels, phrases),
    ),
} satisfies Partial<ByKind<Phrases, string>>;
