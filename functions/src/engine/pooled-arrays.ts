// A typed array with a buffer of its own takes over a microsecond to allocate and free, and a dashboard needs about a
// thousand short ones. Like Node's small Buffers, these are zeroed views of a shared buffer, which is never reused.
// A view keeps its whole buffer alive, so do not put one in a cache that outlives the call.

const POOL_BYTES = 64 * 1024;
const MAX_POOLED_BYTES = POOL_BYTES / 4;
const ALIGNMENT_BYTES = Float64Array.BYTES_PER_ELEMENT;

let pool = new ArrayBuffer(POOL_BYTES);
let usedBytes = 0;

/** The offset of `byteCount` unused bytes in `pool`, which it may replace. */
function reserveBytes(byteCount: number): number {
  if (usedBytes + byteCount > POOL_BYTES) {
    pool = new ArrayBuffer(POOL_BYTES);
    usedBytes = 0;
  }
  const offset = usedBytes;
  usedBytes += Math.ceil(byteCount / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
  return offset;
}

export function allocateFloat64(length: number): Float64Array {
  const byteCount = length * Float64Array.BYTES_PER_ELEMENT;
  if (byteCount > MAX_POOLED_BYTES) return new Float64Array(length);
  const offset = reserveBytes(byteCount);
  return new Float64Array(pool, offset, length);
}

export function allocateInt32(length: number): Int32Array {
  const byteCount = length * Int32Array.BYTES_PER_ELEMENT;
  if (byteCount > MAX_POOLED_BYTES) return new Int32Array(length);
  const offset = reserveBytes(byteCount);
  return new Int32Array(pool, offset, length);
}

export function allocateUint32(length: number): Uint32Array {
  const byteCount = length * Uint32Array.BYTES_PER_ELEMENT;
  if (byteCount > MAX_POOLED_BYTES) return new Uint32Array(length);
  const offset = reserveBytes(byteCount);
  return new Uint32Array(pool, offset, length);
}

export function copyToFloat64(values: ArrayLike<number>): Float64Array {
  const copy = allocateFloat64(values.length);
  copy.set(values);
  return copy;
}
