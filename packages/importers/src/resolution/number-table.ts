/** An id's last 52 bits, which tell a million ids apart as well as a number can. */
export function fingerprintOf(id: string): number {
  return Number.parseInt(id.slice(-14).replace("-", ""), 16);
}

/**
 * Maps whole numbers to values from 1 to 255. It lives outside the JavaScript heap, where a `Map`
 * with an entry for each row of a large import makes the process hundreds of megabytes larger.
 */
export class NumberTable {
  private readonly keys: Float64Array;
  private readonly values: Uint8Array;

  constructor(mostEntries: number) {
    const slots = Math.ceil(mostEntries * 1.5) + 1;
    this.keys = new Float64Array(slots);
    this.values = new Uint8Array(slots);
  }

  /** 0 for a key that was never set. */
  get(key: number): number {
    return this.values[this.slotOf(key)] ?? 0;
  }

  set(key: number, value: number): void {
    const slot = this.slotOf(key);
    this.keys[slot] = key;
    this.values[slot] = value;
  }

  private slotOf(key: number): number {
    for (let step = 0; step < this.keys.length; step += 1) {
      const slot = (key + step) % this.keys.length;
      if (this.values[slot] === 0 || this.keys[slot] === key) return slot;
    }
    throw new RangeError("The table has more entries than it was made for.");
  }
}
