import { createLiveTrace, TRACE_SECONDS } from '../../src/capture/liveTrace';

/** A hundred readings a second, from rows of pitch and count. */
function readings(...rows) {
  return rows
    .flatMap(([midi, count]) => Array(count).fill(midi))
    .map((midi, index) => ({
      seconds: index / 100,
      midi,
      rms: 0.1,
      confidence: 1,
    }));
}

it('marks each pitch that is held, and not the slide between', () => {
  const { holds } = createLiveTrace()(readings([60, 40], [62, 4], [64, 40]));

  expect(holds.map(hold => hold.midi)).toEqual([60, 64]);
});

it('lifts the pen over a breath', () => {
  const { points } = createLiveTrace()(
    readings([60, 40], [null, 20], [60, 40]),
  );

  expect(points.filter(point => point.startsStroke)).toHaveLength(2);
});

it('forgets what has scrolled out of view', () => {
  const extend = createLiveTrace();

  const trace = readings([60, 1000])
    .map(reading => extend([reading]))
    .at(-1);

  expect(trace.nowSeconds - trace.points[0].seconds).toBeCloseTo(
    TRACE_SECONDS,
    1,
  );
});
