/** A pointer or an unboxed number. */
const SLOT_BYTES = 8;
const STRING_HEADER_BYTES = 16;
/** One `Map` or `Set` entry whose key is shared with a column. */
const ENTRY_BYTES = 40;

/** The approximate memory that `value` retains. It must hold no cycles. */
export function estimateBytes(value: unknown): number {
  if (typeof value === 'string') return SLOT_BYTES + STRING_HEADER_BYTES + 2 * value.length;
  if (typeof value !== 'object' || value === null) return SLOT_BYTES;
  if (ArrayBuffer.isView(value)) return value.byteLength;
  if (value instanceof Map || value instanceof Set) return value.size * ENTRY_BYTES;
  return Object.values(value).reduce((total: number, item) => total + estimateBytes(item), SLOT_BYTES);
}
