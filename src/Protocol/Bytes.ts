export function toHex(bytes: Iterable<number>): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

export function fromHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));
}

/** An unsigned number as `size` bytes, most significant first. Throws a `RangeError` if it does not fit. */
export function uint(size: number, value: number): number[] {
  if (!Number.isInteger(value) || value < 0 || value >= 256 ** size)
    throw new RangeError(`${value} is not a whole number from 0 to ${256 ** size - 1}`);
  return Array.from({ length: size }, (_, index) => Math.floor(value / 256 ** (size - 1 - index)) % 256);
}

/** Reads a payload front to back, and throws a `RangeError` at its end. */
export class ByteReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get remaining(): number {
    return this.bytes.length - this.offset;
  }

  uint(size: number): number {
    if (size > this.remaining) throw new RangeError("The payload is too short");
    this.offset += size;
    return this.bytes
      .subarray(this.offset - size, this.offset)
      .reduce((value, byte) => value * 256 + byte, 0);
  }

  restAsText(): string {
    const rest = this.bytes.subarray(this.offset);
    this.offset = this.bytes.length;
    return new TextDecoder().decode(rest);
  }
}
