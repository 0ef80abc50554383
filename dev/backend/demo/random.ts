import { createHash } from "node:crypto";

/** Creates a repeatable sequence of random values from `seed`. */
export function createRandom(seed: string) {
  let drawCount = 0;

  function drawFraction(): number {
    drawCount += 1;
    return createHash("sha256").update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  function drawInteger(min: number, max: number): number {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  function drawItem<Item>(items: readonly [Item, ...Item[]]): Item {
    return items[drawInteger(0, items.length - 1)] ?? items[0];
  }

  return { drawFraction, drawInteger, drawItem };
}
