import type { GreyImage } from '@/server/adapters/page-reader';
import type { Box } from './geometry';

/** Pixels that touch each other. */
interface Blob extends Box {
  /** Their places in the picture, counted row by row. */
  pixels: Int32Array;
}

/** The connected groups among a picture's pixels that are not zero. */
export function findBlobs({ width, height, pixels }: GreyImage): Blob[] {
  const unvisited = Uint8Array.from(pixels);
  const queue = new Int32Array(pixels.reduce((count, pixel) => count + Math.sign(pixel), 0));
  let end = 0;

  function flood(seed: number): Blob {
    const start = end;
    const box = { left: width, top: height, right: 0, bottom: 0 };
    queue[end++] = seed;
    unvisited[seed] = 0;
    for (let next = start; next < end; next++) {
      const x = (queue[next] ?? 0) % width;
      const y = ((queue[next] ?? 0) - x) / width;
      box.left = Math.min(box.left, x);
      box.right = Math.max(box.right, x + 1);
      box.top = Math.min(box.top, y);
      box.bottom = Math.max(box.bottom, y + 1);
      for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
        for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column++) {
          if (unvisited[row * width + column]) queue[end++] = row * width + column;
          unvisited[row * width + column] = 0;
        }
      }
    }
    return { ...box, pixels: queue.subarray(start, end) };
  }

  const blobs: Blob[] = [];
  for (let at = 0; at < unvisited.length; at++) if (unvisited[at]) blobs.push(flood(at));
  return blobs;
}
