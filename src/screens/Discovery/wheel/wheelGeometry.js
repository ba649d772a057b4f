import { MAX_FLAVOR_INTENSITY } from '../../../../functions/shared/flavorNotes.js';

export const HUB_RADIUS = 15;
/** A stroke of twice this width rounds the corners of a petal. */
export const CORNER_RADIUS = 4;
const PETAL_GAP = 4;
const FULL_TURN = 2 * Math.PI;
/** An SVG arc whose ends coincide is not drawn, so a ring stops this many radians short. */
const RING_GAP_ANGLE = 0.001;

/** Angles are in radians, clockwise from the top; the origin is the center of the wheel. */
export function getPoint(angle, radius) {
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** One or two petals are turned, so that their labels use the corners beside the wheel. */
export function getPetalAngle(index, petalCount) {
  const firstAngle = petalCount <= 2 ? Math.PI / 4 : Math.PI / petalCount;
  return firstAngle + (index * FULL_TURN) / petalCount;
}

export function getLevelRadius(intensity, wheelRadius) {
  return HUB_RADIUS + ((wheelRadius - HUB_RADIUS) * intensity) / MAX_FLAVOR_INTENSITY;
}

/** Returns the SVG path of a petal, inset so that its stroke leaves a gap of constant width. */
export function createPetalPath(index, petalCount, outerRadius) {
  const middleAngle = getPetalAngle(index, petalCount);

  function createArc(radius, direction) {
    const insetAngle =
      petalCount === 1 ? RING_GAP_ANGLE : Math.asin((PETAL_GAP / 2 + CORNER_RADIUS) / radius);
    const halfAngle = Math.PI / petalCount - insetAngle;
    const [start, middle, end] = [-direction, 0, direction].map((side) =>
      getPoint(middleAngle + side * halfAngle, radius),
    );
    const arcCommand = `A ${radius} ${radius} 0 0 ${direction > 0 ? 1 : 0}`;
    return `${start.x} ${start.y} ${arcCommand} ${middle.x} ${middle.y} ${arcCommand} ${end.x} ${end.y}`;
  }

  const outerArc = createArc(outerRadius - CORNER_RADIUS, 1);
  const innerArc = createArc(HUB_RADIUS + CORNER_RADIUS, -1);
  return `M ${outerArc} L ${innerArc} Z`;
}
