import { MAX_FLAVOR_INTENSITY } from '../../../../functions/shared/flavorNotes.js';

const HUB_RADIUS = 15;
/** A stroke of twice this width rounds the corners of a petal. */
export const CORNER_RADIUS = 4;
const PETAL_GAP = 4;
const FULL_TURN = 2 * Math.PI;
/** A single flavor is a dial that is open at the bottom, where its label goes. */
const DIAL_HALF_ANGLE = 0.72 * Math.PI;

/** Angles are in radians, clockwise from the top; the origin is the center of the wheel. */
export function getPoint(angle, radius) {
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** Two petals are turned, so that their labels use the corners beside the wheel. */
export function getPetalAngle(index, petalCount) {
  const firstAngle = petalCount === 2 ? Math.PI / 4 : Math.PI / petalCount;
  return firstAngle + (index * FULL_TURN) / petalCount;
}

export function getLevelRadius(intensity, wheelRadius) {
  return HUB_RADIUS + ((wheelRadius - HUB_RADIUS) * intensity) / MAX_FLAVOR_INTENSITY;
}

/** Returns the SVG path of a petal, inset so that its stroke leaves a gap of constant width. */
export function createPetalPath(index, petalCount, outerRadius) {
  const isDial = petalCount === 1;
  const middleAngle = isDial ? 0 : getPetalAngle(index, petalCount);
  const sectorHalfAngle = isDial ? DIAL_HALF_ANGLE : Math.PI / petalCount;

  function createArc(radius, direction) {
    const halfAngle = sectorHalfAngle - Math.asin((PETAL_GAP / 2 + CORNER_RADIUS) / radius);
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
