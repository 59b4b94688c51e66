import { advanceDialDrag } from "./dial-rotation";

function countDetents(anglesDegrees, radius = 100) {
  const [firstPoint, ...points] = anglesDegrees.map((degrees) => ({
    x: radius * Math.cos((degrees * Math.PI) / 180),
    y: radius * Math.sin((degrees * Math.PI) / 180),
  }));
  let drag = { point: firstPoint, remainderDegrees: 0 };
  return points.map((point) => {
    const result = advanceDialDrag(drag, point);
    drag = result.drag;
    return result.detentCount;
  });
}

test("clockwise rotation counts one detent per 6 degrees", () => {
  expect(countDetents([0, 31])).toEqual([5]);
});

test("anticlockwise rotation counts down", () => {
  expect(countDetents([31, 0])).toEqual([-5]);
});

test("movements smaller than a detent accumulate", () => {
  expect(countDetents([0, 2.5, 5, 7.5])).toEqual([0, 0, 1]);
});

test("crossing 180 degrees is a small rotation", () => {
  expect(countDetents([176, -176])).toEqual([1]);
});

test("jitter around a detent does not reverse it", () => {
  expect(countDetents([0, 6.5, 5.5, 6.5])).toEqual([1, 0, 0]);
});

test("a drag through the centre counts nothing", () => {
  expect(countDetents([0, 170], 10)).toEqual([0]);
});
