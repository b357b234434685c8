import type { Size } from '../useLayoutSize';

export const DIAL_CENTS = 50;
/** The needle leans this far at either end of the dial. */
const FULL_LEAN = Math.PI / 3;
const LABEL_ROOM = 24;
const EDGE_ROOM = 12;

/** In radians, clockwise from upright. */
export function leanAt(cents: number): number {
  return (FULL_LEAN * cents) / DIAL_CENTS;
}

/** Measured from the needle's pivot. */
export function pointAt(cents: number, radius: number) {
  const lean = leanAt(cents);
  return { x: radius * Math.sin(lean), y: -radius * Math.cos(lean) };
}

/** The largest dial that fits, centred. */
export function fitDial({ width, height }: Size) {
  const radius = Math.min(
    (width / 2 - EDGE_ROOM) / Math.sin(FULL_LEAN),
    height - LABEL_ROOM - EDGE_ROOM,
  );
  const y = (height + radius + LABEL_ROOM - EDGE_ROOM) / 2;
  return { radius, pivot: { x: width / 2, y } };
}
