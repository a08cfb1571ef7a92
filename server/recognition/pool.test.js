import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPool } from './pool.js';

function faultyPool(t, options) {
  const filename = new URL('./testing/faultyWorker.js', import.meta.url).href;
  const pool = createPool({ filename, threads: 1, maxQueue: 19, timeoutMs: 60_000, ...options });
  t.after(() => pool.close());
  return pool;
}

const echo = async (pool, text) => (await pool.run('echo', { text })).result;

test('a crash fails its own job only, and the worker is replaced', async (t) => {
  const pool = faultyPool(t);
  const [crashed, queued] = [pool.run('crash', {}), echo(pool, 'next')];
  await assert.rejects(crashed, { code: 'failed', message: /type the values/ });
  assert.equal(await queued, 'next');
});

test('a stuck worker is stopped and replaced', async (t) => {
  const pool = faultyPool(t, { timeoutMs: 1500 });
  const [stuck, queued] = [pool.run('hang', {}), echo(pool, 'next')];
  await assert.rejects(stuck, { code: 'failed' });
  assert.equal(await queued, 'next');
});

test('a refusal keeps its code between threads', async (t) => {
  await assert.rejects(faultyPool(t).run('refuse', {}), { name: 'ReadError', code: 'too_large' });
});

test('twenty jobs are done in turn, and one more than the queue holds is turned away', async (t) => {
  const pool = faultyPool(t);
  const texts = Array.from({ length: 20 }, (_, i) => `job ${i}`);
  const answers = [];
  const done = Promise.all(texts.map(async (text) => answers.push(await echo(pool, text))));
  await assert.rejects(echo(pool, 'too many'), { code: 'busy' });
  await done;
  assert.deepEqual(answers, texts);
  assert.equal(await echo(pool, 'later'), 'later');
});

test('closing fails the jobs that still wait', async (t) => {
  const pool = faultyPool(t);
  await echo(pool, 'started');
  const outcomes = Promise.allSettled(['running', 'waiting', 'last'].map((text) => echo(pool, text)));
  await pool.close();
  assert.equal((await outcomes).at(-1).reason.code, 'failed');
});
