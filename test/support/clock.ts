/** Keeps running, as a real clock does, from wherever it is put. */
export function settableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance(milliseconds: number) {
      offset += milliseconds;
    },
    set(time: Date | string) {
      offset = new Date(time).getTime() - Date.now();
    },
  };
}
