import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";

import { allocateArray, allocateBytes, freeBuffer, runWithArena } from "./arena.js";

const allocateFilled = async (value) => allocateBytes(3).fill(value);

test("uses the memory of one run for the next", async () => {
  const first = await runWithArena(() => allocateFilled(1));

  const second = await runWithArena(() => allocateFilled(2));

  assert.equal(second.buffer, first.buffer);
});

test("keeps the allocations of a run apart", async () => {
  const values = await runWithArena(async () => {
    const allocations = [await allocateFilled(1), await allocateFilled(2)];
    return allocations.flatMap((bytes) => [...bytes]);
  });

  assert.deepEqual(values, [1, 1, 1, 2, 2, 2]);
});

test("erases the bytes when the run ends", async () => {
  const bytes = await runWithArena(() => allocateFilled(1));

  assert.deepEqual([...bytes], [0, 0, 0]);
});

test("erases the bytes when the run fails", async () => {
  let bytes;

  await assert.rejects(
    runWithArena(async () => {
      bytes = await allocateFilled(1);
      throw new Error("recognition failed");
    }),
  );

  assert.deepEqual([...bytes], [0, 0, 0]);
});

test("leaves a run's bytes alone when a concurrent run ends", async () => {
  async function readAfterDelay() {
    const bytes = await allocateFilled(1);
    await setImmediate();
    return [...bytes];
  }

  const [values] = await Promise.all([
    runWithArena(readAfterDelay),
    runWithArena(() => allocateFilled(2)),
  ]);

  assert.deepEqual(values, [1, 1, 1]);
});

test("gives work that outlives its run a buffer of its own", async () => {
  const { lateBytes } = await runWithArena(async () => ({
    lateBytes: setImmediate(1).then(allocateFilled),
  }));

  assert.equal((await lateBytes).buffer.byteLength, 3);
});

test("allocates beyond the arena's capacity", async () => {
  const length = await runWithArena(async () => allocateBytes(100_000_000).length);

  assert.equal(length, 100_000_000);
});

test("aligns an array that follows an odd number of bytes", async () => {
  const values = await runWithArena(async () => {
    await allocateFilled(1);
    return [...allocateArray(Float64Array, 2)];
  });

  assert.deepEqual(values, [0, 0]);
});

test("frees a buffer at once", () => {
  const buffer = new ArrayBuffer(8);

  freeBuffer(buffer);

  assert.equal(buffer.byteLength, 0);
});
