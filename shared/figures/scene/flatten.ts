import { placedBox, type Drawing, type Placement, type Shape, type Target, type Writing } from './drawing';
import { along } from './geometry';

/** A shape with its place on the page, or writing whose box is already there. */
export type Mark = (Shape & Placement) | Writing;

export interface Flattened {
  marks: Mark[];
  targets: Target[];
  /** Every name that could be lit. */
  parts: Set<string>;
}

export function flatten(drawing: Drawing, lights: readonly string[]): Flattened {
  const found: Flattened = { marks: [], targets: [], parts: new Set() };

  function visit(item: Drawing, placement: Placement, scope?: string): void {
    if (!item) return;
    if (Array.isArray(item)) return item.forEach((child) => visit(child, placement, scope));
    if (item.type === 'group') {
      const shift = along(placement.shift, item.shift, placement.scale);
      return visit(item.content, { shift, scale: placement.scale * item.scale }, scope ?? item.scope);
    }
    if (item.type === 'part') {
      const names = scope ? item.names.flatMap((name) => [name, `${scope}.${name}`]) : item.names;
      names.forEach((name) => found.parts.add(name));
      return visit(names.some((name) => lights.includes(name)) ? item.lit : item.plain, placement, scope);
    }
    const box = placedBox(item.box, placement);
    if (item.type === 'shape')
      found.marks.push({ type: 'shape', path: item.path, style: item.style, box, ...placement });
    else if (item.type === 'writing') found.marks.push({ ...item, box });
    // Only the first figure of a row can be touched.
    else if (!scope || scope === '0') found.targets.push({ ...item, box });
  }

  visit(drawing, { shift: [0, 0], scale: 1 });
  return found;
}
