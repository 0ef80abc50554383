/** Converts the recogniser's geometry to boxes in which text runs horizontally. */
import { findMaximum, getMedian } from "../statistics";
import { sumAmounts } from "../yen";

interface Point {
  x: number;
  y: number;
}

/** One line of ML Kit's result. */
export interface RecognizedLine {
  text: string;
  frame?: { left: number; top: number; width: number; height: number };
  cornerPoints?: readonly [Point, Point, Point, Point];
}

/** `x` and `y` are the centre. `angle` is the direction of the text, in radians. */
export interface TextBox extends Point {
  text: string;
  width: number;
  height: number;
  angle: number;
}

/** A shorter line can be taller than it is wide, so it does not show the text direction. */
const MIN_ORIENTED_LENGTH = 4;
const SKEW_SEARCH_OFFSETS = [0, -0.008, 0.008, -0.016, 0.016, -0.024, 0.024];

const isOriented = (box: TextBox) => box.text.length >= MIN_ORIENTED_LENGTH;
const getDistance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);

/** Rotates the coordinate system, so that a box at `angle` becomes horizontal. */
export function rotateBoxes(boxes: TextBox[], angle: number): TextBox[] {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return boxes.map((box) => ({
    ...box,
    x: box.x * cosine + box.y * sine,
    y: box.y * cosine - box.x * sine,
    angle: box.angle - angle,
  }));
}

function convertCornerPoints({ text, cornerPoints }: RecognizedLine): TextBox[] {
  if (!cornerPoints) return [];
  const [origin, next, opposite, previous] = cornerPoints;
  const isFirstEdgeLonger = getDistance(origin, next) >= getDistance(origin, previous);
  const [longEnd, shortEnd] = isFirstEdgeLonger ? [next, previous] : [previous, next];
  return [
    {
      text,
      x: (origin.x + opposite.x) / 2,
      y: (origin.y + opposite.y) / 2,
      width: getDistance(origin, longEnd),
      height: getDistance(origin, shortEnd),
      angle: Math.atan2(longEnd.y - origin.y, longEnd.x - origin.x),
    },
  ];
}

function convertFrame({ text, frame }: RecognizedLine): TextBox[] {
  if (!frame) return [];
  const { left, top, width, height } = frame;
  return [{ text, x: left + width / 2, y: top + height / 2, width, height, angle: 0 }];
}

function deskewByAngles(boxes: TextBox[]): TextBox[] {
  // Doubling makes opposite directions equal, so that they do not cancel in the mean.
  const sumComponents = (getComponent: (angle: number) => number) =>
    sumAmounts(boxes.filter(isOriented).map((box) => box.width * getComponent(2 * box.angle)));
  const meanAngle = Math.atan2(sumComponents(Math.sin), sumComponents(Math.cos)) / 2;
  return rotateBoxes(
    boxes.map((box) => (isOriented(box) ? box : { ...box, angle: meanAngle })),
    meanAngle,
  );
}

/** Skew adds `width * sin(skew)` to the height of an axis-aligned frame. The sign is lost. */
function estimateSkewMagnitude(boxes: TextBox[]): number {
  const slopes = boxes.flatMap((wide) =>
    boxes
      .filter((narrow) => wide.width > 2 * narrow.width)
      .map((narrow) => (wide.height - narrow.height) / (wide.width - narrow.width)),
  );
  return Math.atan(Math.max(0, getMedian(slopes)));
}

function removeFrameSkew(boxes: TextBox[], angle: number): TextBox[] {
  const tightBoxes = boxes.map((box) => ({
    ...box,
    angle,
    height: Math.max(box.height / 4, box.height - box.width * Math.abs(Math.tan(angle))),
  }));
  return rotateBoxes(tightBoxes, angle);
}

/** Grows with the number of boxes that share a row or a left margin with another box. */
function scoreAlignment(boxes: TextBox[], tolerance: number): number {
  function scoreCoordinates(coordinates: number[]) {
    coordinates.sort((first, second) => first - second);
    const gaps = coordinates.map((value, index) => (coordinates[index + 1] ?? Infinity) - value);
    return sumAmounts(gaps.map((gap) => Math.max(0, 1 - gap / tolerance)));
  }
  return (
    scoreCoordinates(boxes.map((box) => box.y)) +
    scoreCoordinates(boxes.map((box) => box.x - box.width / 2))
  );
}

function deskewByAlignment(frames: TextBox[]): TextBox[] {
  const isSideways = getMedian(frames.filter(isOriented).map((box) => box.height - box.width)) > 0;
  const boxes = isSideways
    ? frames.map((box) => ({ ...box, x: box.y, y: -box.x, width: box.height, height: box.width }))
    : frames;
  const magnitude = estimateSkewMagnitude(boxes);
  const tolerance = getMedian(removeFrameSkew(boxes, magnitude).map((box) => box.height)) / 3;
  const candidates = SKEW_SEARCH_OFFSETS.flatMap((offset) => [
    removeFrameSkew(boxes, magnitude + offset),
    removeFrameSkew(boxes, -magnitude - offset),
  ]);
  return findMaximum(candidates, (candidate) => scoreAlignment(candidate, tolerance)) ?? boxes;
}

/** Returns null unless every line has geometry. The result can still be upside down. */
export function toHorizontalBoxes(lines: RecognizedLine[]): TextBox[] | null {
  const rotatedBoxes = lines.flatMap(convertCornerPoints);
  if (rotatedBoxes.length === lines.length) return deskewByAngles(rotatedBoxes);
  const frames = lines.flatMap(convertFrame);
  return frames.length === lines.length ? deskewByAlignment(frames) : null;
}
