import type { CDPSession, Locator } from '@playwright/test';
import { setTimeout as pause } from 'node:timers/promises';

interface Point {
  x: number;
  y: number;
}

export type Way = [from: Point, to: Point];

const MOVE_EVERY_MS = 8;

export async function middleOf(control: Locator): Promise<Point> {
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Fingers that go down at their first point, move straight to their second, and lift. They do not wait for the page. */
export async function stroke(devtools: CDPSession, ways: Way[], durationMs: number): Promise<void> {
  const touch = (type: 'touchStart' | 'touchMove', share: number) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: ways.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      })),
    });
  const sent = [touch('touchStart', 0)];
  const start = performance.now();
  for (let share = 0; share < 1; sent.push(touch('touchMove', share))) {
    await pause(MOVE_EVERY_MS);
    share = Math.min(1, (performance.now() - start) / durationMs);
  }
  await Promise.all([...sent, devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })]);
}
