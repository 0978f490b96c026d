import type { ByKind, Local } from '@/shared/figures/local';
import type { PlaneItem } from '@/shared/figures/plane';
import { squaresOf, type Side } from '@/shared/figures/solids';
import type { Phrases } from './phrases';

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

function describeItem(item: Local<PlaneItem>, { say, words, list, one, colour }: Phrases): string {
  const angle = (text?: string) => (text === 'right' ? say('直角记号', 'a square mark') : text);
  if ('polygon' in item) {
    const [sides, angles] = [list(item.sides ?? []), list((item.angles ?? []).map(angle))];
    const name = words(colour(item.tint), say('图形', 'shape'), item.corners, item.label);
    return list([
      name,
      sides && words(say('边上标着', 'sides marked'), sides),
      angles && words(say('角上标着', 'angles marked'), angles),
    ]);
  }
  if ('circle' in item) return words(item.arc || item.sector ? say('圆弧', 'arc') : say('圆', 'circle'), item.label);
  if ('height' in item || 'mirror' in item) return words(say('虚线', 'dashed line'), item.label);
  if ('line' in item) return words(item.ends === 'arrow' ? say('箭头', 'arrow') : say('线', 'line'), item.label);
  if ('angle' in item) return words(say('角', 'angle'), angle(item.label));
  if ('cells' in item) return words(say('涂色的方格', 'shaded squares'), item.label);
  return words('point' in item && (item.thing ? one(item.thing) : say('点', 'point')), item.label);
}

export const SHAPE_DESCRIPTIONS = {
  plane: ({ items, grid, caption }, phrases) =>
    phrases.headed(
      grid ? phrases.say('方格纸上画着', 'Drawn on squared paper') : phrases.say('图上画着', 'A drawing'),
      ...new Set(items.map((item) => describeItem(item, phrases))),
      caption,
    ),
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
