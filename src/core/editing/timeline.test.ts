import fc from 'fast-check';
import { expect, test } from 'vitest';
import { framesOf, slicesOf, splice } from './timeline';

const framesIn = (slices) =>
  slices.flatMap(({ takeId, offset, frames }) => Array.from({ length: frames }, (_, i) => `${takeId}:${offset + i}`));

test('splicing agrees with an array, and leaves earlier timelines as they were', () => {
  const edit = fc.record({
    at: fc.nat(200),
    removed: fc.nat(12),
    added: fc.nat(20),
    from: fc.nat(200),
    to: fc.nat(300),
  });
  const property = fc.property(fc.array(edit, { maxLength: 120, size: 'max' }), (edits) => {
    const steps = [{ timeline: null, model: [] }];
    edits.forEach(({ at, removed, added, from, to }, index) => {
      const slices = added ? [{ takeId: `take${index}`, offset: 0, frames: added }] : [];
      const timeline = splice(steps[index].timeline, at, removed, slices);
      const model = steps[index].model.toSpliced(at, removed, ...framesIn(slices));
      expect(framesIn(slicesOf(timeline, from, to)).join()).toBe(model.slice(from, to).join());
      steps.push({ timeline, model });
    });
    for (const { timeline, model } of steps) {
      expect([framesOf(timeline), framesIn(slicesOf(timeline)).join()]).toEqual([model.length, model.join()]);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});

test.each([
  ['end', (timeline) => framesOf(timeline)],
  ['start', () => 0],
  ['middle', (timeline) => framesOf(timeline) >> 1],
])('the tree stays shallow after 4,000 edits at the %s', (_, place) => {
  let timeline = null;
  for (let index = 0; index < 4000; index++) {
    timeline = splice(timeline, place(timeline), 1, [{ takeId: `take${index}`, offset: 0, frames: 7 }]);
  }
  expect(timeline.height).toBeLessThan(1.45 * Math.log2(8000) + 1);
});

test('deleting an insertion leaves no seam', () => {
  const whole = { takeId: 'a', offset: 0, frames: 100 };
  const withInsertion = splice(whole, 40, 0, [{ takeId: 'b', offset: 0, frames: 10 }]);
  expect(slicesOf(splice(withInsertion, 40, 10, []))).toEqual([whole]);
});
