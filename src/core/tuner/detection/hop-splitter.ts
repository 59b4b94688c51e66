/** Also keeps one wild sample from ringing in the filters for seconds. */
const MAX_AMPLITUDE = 2;

/** Receives a full hop, in a buffer that it may overwrite, and the count of the block's samples that follow it. */
type HopListener = (hop: Float32Array, remainingSampleCount: number) => void;

/** Regroups blocks of any length into hops, and replaces invalid samples with 0. */
export function createHopSplitter(hopLength: number): (block: Float32Array, onHop: HopListener) => void {
  const hop = new Float32Array(hopLength);
  let filledCount = 0;

  return function splitBlock(block, onHop) {
    for (let index = 0; index < block.length; index++) {
      const sample = block[index]!;
      // NaN fails both comparisons.
      hop[filledCount++] = sample >= -MAX_AMPLITUDE && sample <= MAX_AMPLITUDE ? sample : 0;
      if (filledCount === hopLength) {
        filledCount = 0;
        onHop(hop, block.length - index - 1);
      }
    }
  };
}
