export const ARC_BOX = { width: 358, height: 232 };
const CENTER = { x: 179, y: 176 };
const RADIUS = 142;
export const ARC_LENGTH = Math.PI * RADIUS;

/** `fraction` runs from 0 at the left end of the arc to 1 at its right end. */
export function getArcPoint(fraction: number) {
  return {
    x: CENTER.x - RADIUS * Math.cos(Math.PI * fraction),
    y: CENTER.y - RADIUS * Math.sin(Math.PI * fraction),
  };
}

export function getArcPath(startFraction: number, endFraction: number): string {
  const [from, to] = [getArcPoint(startFraction), getArcPoint(endFraction)];
  return `M${from.x} ${from.y}A${RADIUS} ${RADIUS} 0 0 1 ${to.x} ${to.y}`;
}
