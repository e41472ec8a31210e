// A typed array with a buffer of its own costs microseconds, and a dashboard creates hundreds of small ones.

const BLOCK_BYTES = 64 * 1024;
const MAX_POOLED_BYTES = BLOCK_BYTES / 8;
const ALIGNMENT_BYTES = Float64Array.BYTES_PER_ELEMENT;

interface TypedArrayConstructor<TypedArray> {
  BYTES_PER_ELEMENT: number;
  new (buffer: ArrayBuffer, byteOffset: number, length: number): TypedArray;
}

let block = new ArrayBuffer(BLOCK_BYTES);
let usedBytes = 0;

/**
 * A zero-filled array, cut from a shared block if it is small. Memory is never handed out twice.
 * The array keeps its whole block alive, so do not use this for anything that outlives a call.
 */
export function allocateArray<TypedArray>(
  ArrayType: TypedArrayConstructor<TypedArray>,
  length: number,
): TypedArray {
  const byteLength = Math.ceil((length * ArrayType.BYTES_PER_ELEMENT) / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
  if (byteLength > MAX_POOLED_BYTES) return new ArrayType(new ArrayBuffer(byteLength), 0, length);
  if (usedBytes + byteLength > BLOCK_BYTES) {
    block = new ArrayBuffer(BLOCK_BYTES);
    usedBytes = 0;
  }
  usedBytes += byteLength;
  return new ArrayType(block, usedBytes - byteLength, length);
}
