import type { Point } from '@/shared/figures/common';
import type { Local } from '@/shared/figures/local';
import type { CircleItem, LineItem, PlaneFigure, PlaneItem, PolygonItem } from '@/shared/figures/plane';
import { angleTo, between, distance, neighbours, wrap, type Segment } from '@/shared/figures/scene';
import { mean } from '@/shared/numbers';
import type { Phrases } from './phrases';

type Item = Local<PlaneItem>;

const isClose = (first: number, second: number) => Math.abs(first - second) < 0.02;

const isSamePoint = (first: Point, second: Point) => isClose(distance(first, second), 0);

/** In whole degrees: 0 for a horizontal segment and 90 for a vertical one. */
const getSlope = ([from, to]: Segment) => wrap(Math.round(angleTo(from, to)), 180);

function getPolygonName(edges: Segment[], { say }: Phrases): string | undefined {
  if (edges.length === 3) return say('三角形', 'triangle');
  if (edges.length !== 4) return undefined;
  const [first = 0, second = 0, third, fourth] = edges.map(getSlope);
  if (first !== third && second !== fourth) return say('四边形', 'quadrilateral');
  if (first !== third || second !== fourth) return say('梯形', 'trapezium');
  if (Math.abs(first - second) !== 90) return say('平行四边形', 'parallelogram');
  const [length = 0, width = 0] = edges.map((edge) => distance(...edge));
  return isClose(length, width) ? say('正方形', 'square') : say('长方形', 'rectangle');
}

function getSideName(edge: Segment, polygon: Point[], { say }: Phrases): string {
  const isBeforeCentre = (axis: 0 | 1) => edge[0][axis] < mean(polygon.map((corner) => corner[axis]));
  if (getSlope(edge) === 0) return isBeforeCentre(1) ? say('下边', 'bottom side') : say('上边', 'top side');
  if (getSlope(edge) === 90) return isBeforeCentre(0) ? say('左边', 'left side') : say('右边', 'right side');
  return say('斜着的边', 'sloping side');
}

const describeAngle = (text: string | undefined, vertex: string | undefined, { say, words }: Phrases) =>
  words(say('角', 'angle'), vertex, text === 'right' ? say('有直角记号', 'with a square mark') : text);

function describePolygon(item: Local<PolygonItem>, items: Item[], phrases: Phrases): string {
  const { say, words, list } = phrases;
  const { polygon, sides = [], angles = [], corners = '' } = item;
  const edges = neighbours([...polygon, ...polygon.slice(0, 1)]);
  const letters = corners.match(/.['′]?/g);
  // With nothing marked, the shape's name may be the question.
  const isMarked = [...sides, ...angles, corners].some(Boolean) || items.some(isLength);
  const getName = (edge: Segment, index: number) =>
    letters ? `${letters[index]}${letters[(index + 1) % letters.length]}` : getSideName(edge, polygon, phrases);
  return list([
    words((isMarked && getPolygonName(edges, phrases)) || say('图形', 'shape'), corners, item.label),
    ...edges.map((edge, index) => sides[index] && words(getName(edge, index), sides[index])),
    ...angles.map((text, index) => text.trim() && describeAngle(text, letters?.[index], phrases)),
  ]);
}

const isLength = (item: Item) => item.label && ('height' in item || ('line' in item && item.ends === 'measure'));

const findPointLabel = (point: Point, items: Item[]) =>
  items.find((item) => 'point' in item && item.label && isSamePoint(item.point, point))?.label;

function getLineName({ line, ends, curved, label }: Local<LineItem>, items: Item[], { say, words }: Phrases): string {
  const [segment] = neighbours(line);
  const noun = ends === 'arrow' ? say('箭头', 'arrow') : say('线', 'line');
  if (!segment || curved || line.length > 2) return noun;
  if (ends === 'measure') {
    const directions: Record<number, string> = { 0: say('横向', 'horizontal'), 90: say('竖向', 'vertical') };
    return words(directions[getSlope(segment)], say('长度', 'length'));
  }
  const [from, to] = segment.map((end) => findPointLabel(end, items));
  if (from && to) return say(`从${from}到${to}的${noun}`, `${noun} from ${from} to ${to}`);
  // An unlabelled line may be one of several among which the child is to find the diameter.
  if (!label) return noun;
  const isCentre = (point: Point) =>
    items.some((item) => 'circle' in item && !item.arc && isSamePoint(item.circle, point));
  if (segment.some(isCentre)) return say('从圆心画出的线', 'line from the centre');
  return isCentre(between(...segment)) ? say('穿过圆心的线', 'line through the centre') : noun;
}

function getCircleName({ arc, arrow, sector }: Local<CircleItem>, items: Item[], { say }: Phrases): string {
  if (arc) return arrow ? say('弯箭头', 'curved arrow') : say('圆弧', 'arc');
  // Where a circle is the only shape and nothing else is labelled, its name may be the question.
  const hasContext = items.filter((item) => item.label || 'polygon' in item || 'circle' in item).length > 1;
  if (!sector) return hasContext ? say('圆', 'circle') : say('图形', 'shape');
  return sector[1] - sector[0] === 180 ? say('半圆', 'semicircle') : say('圆的一部分', 'part of a circle');
}

function describeItem(item: Item, items: Item[], phrases: Phrases): string {
  const { say, words, one, colour } = phrases;
  const style = words(colour(item.tint), item.dashed && say('虚线画的', 'dashed'));
  if ('polygon' in item) return words(style, describePolygon(item, items, phrases));
  if ('circle' in item) return words(style, getCircleName(item, items, phrases), item.label);
  if ('line' in item) return words(style, getLineName(item, items, phrases), item.label);
  if ('height' in item) return words(say('带直角记号的虚线', 'dashed line with a square mark'), item.label);
  if ('mirror' in item) return words(say('虚线', 'dashed line'), item.label);
  if ('angle' in item) return describeAngle(item.label, findPointLabel(item.angle[1], items), phrases);
  if ('cells' in item) return words(style, say('涂色的方格', 'shaded squares'), item.label);
  if ('text' in item) return '';
  return words(style, item.thing ? one(item.thing) : say('点', 'point'), item.label);
}

export function describePlane({ items, grid, caption }: Local<PlaneFigure>, phrases: Phrases): string {
  const { say, words, list, headed } = phrases;
  const notes = list([...new Set(items.map((item) => 'text' in item && item.label))]);
  return headed(
    grid ? say('方格纸上画着', 'Drawn on squared paper') : say('图上画着', 'A drawing'),
    ...new Set(items.map((item) => describeItem(item, items, phrases))),
    notes && words(say('写着', 'labels'), notes),
    caption,
  );
}
