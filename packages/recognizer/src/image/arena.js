// V8 counts each new ArrayBuffer toward its next full collection. A page's rasters would cause two
// such collections, so they are cut from one buffer that the next page uses again.
import { AsyncLocalStorage } from "node:async_hooks";

// In bytes: enough for a page of 1600 px. More would speed up larger pages, and raise the peak memory.
const CAPACITY = 40 * 2 ** 20;
const ALIGNMENT = 8;

const arenaStorage = new AsyncLocalStorage();
let idleBuffer = null;

// Transferring a buffer to a closed port frees it. Node 20 lacks `ArrayBuffer.prototype.transfer`.
const { port1: closedPort } = new MessageChannel();
closedPort.close();

/** Frees a buffer that a library has allocated, without waiting for a collection. */
export function freeBuffer(buffer) {
  closedPort.postMessage(null, [buffer]);
}

/** Zeros: from the arena inside `runWithArena` while it has room, and else in a new buffer. */
export function allocateBytes(length) {
  const arena = arenaStorage.getStore();
  if (!arena?.buffer || arena.usedLength + length > CAPACITY) return new Uint8Array(length);
  const bytes = new Uint8Array(arena.buffer, arena.usedLength, length);
  arena.usedLength += ALIGNMENT * Math.ceil(length / ALIGNMENT);
  return bytes;
}

/** As `allocateBytes`, for any kind of typed array. */
export function allocateArray(ArrayType, length) {
  const { buffer, byteOffset } = allocateBytes(length * ArrayType.BYTES_PER_ELEMENT);
  return new ArrayType(buffer, byteOffset, length);
}

/**
 * Runs `action`, and then erases all that it got from `allocateBytes`.
 *
 * @template T
 * @param {() => Promise<T>} action Its result must not refer to a raster or a component.
 * @returns {Promise<T>}
 */
export async function runWithArena(action) {
  const arena = { buffer: idleBuffer ?? new ArrayBuffer(CAPACITY), usedLength: 0 };
  idleBuffer = null;
  try {
    return await arenaStorage.run(arena, action);
  } finally {
    new Uint8Array(arena.buffer, 0, arena.usedLength).fill(0);
    idleBuffer = arena.buffer;
    arena.buffer = null;
  }
}
