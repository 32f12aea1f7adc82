import { expect, test } from 'vitest';
import { z } from 'zod';
import { refusal, resultOf } from './http-answers';

const answer = (status: number, headers = {}, text = '') => ({ status, headers, text });

test.each([
  [{ 'retry-after': '120' }, { retryAfterMs: 120_000 }],
  [
    { 'retry-after': 'Wed, 06 Jan 2027 09:05:00 GMT', date: 'Wed, 06 Jan 2027 09:00:00 GMT' },
    { retryAfterMs: 300_000 },
  ],
  [{ 'retry-after': 'soon' }, {}],
  [{}, {}],
])('reads the wait from %o', (headers, hints) => {
  expect(refusal('The server', answer(429, headers)).hints).toEqual(hints);
});

test('repeats no more of an answer than a keyword', () => {
  const { message } = refusal('The server', answer(401, {}, 'Bearer s3cret'), { reason: 'Bearer s3cret' });
  expect(message).toBe('The server answered 401');
});

test("takes a hotspot's page for no success", () => {
  const read = () => resultOf(answer(200, {}, '<h1>Welcome</h1>'), z.object({}), () => new Error());
  expect(read).toThrow(expect.objectContaining({ code: 'server-error' }));
});
