import { chancesOf, COLUMNS, GROUP_COLUMNS } from '../../src/features/merchants/recognition/nameModel';

const RATE = 0.12;
const SMOOTHING = 0.5;
/** A weight is nothing until the evidence for it passes this, which keeps the table small. */
const L1 = 3;
const L2 = 1;
const SMALLEST_ERROR = 0.002;

/** Logistic regression by FTRL-Proximal (McMahan and others, 2013). Each array has a row of `COLUMNS` for a feature. */
export class Learner {
  private readonly weights: Float32Array;
  private readonly evidence: Float32Array;
  private readonly squaredErrors: Float32Array;

  constructor(features: number) {
    this.weights = new Float32Array(features * COLUMNS.length);
    this.evidence = this.weights.slice();
    this.squaredErrors = this.weights.slice();
  }

  weightsOf(feature: number): Float32Array {
    return this.weights.subarray(feature * COLUMNS.length, (feature + 1) * COLUMNS.length);
  }

  /** `shares` are the trades' counts in the example's list. The weights then learn only what the name adds. */
  learn(features: number[], trade: number, shares: number[]): void {
    const sums = new Float64Array(COLUMNS.length);
    for (const feature of features)
      for (let column = 0; column < sums.length; column++)
        sums[column]! += this.weights[feature * sums.length + column]!;

    const errors = new Float64Array(COLUMNS.length);
    chancesOf(sums, shares).forEach((chance, at) => {
      const error = chance - Number(at === trade);
      errors[at]! += error;
      if (GROUP_COLUMNS[at] !== at) errors[GROUP_COLUMNS[at]!]! += error;
    });
    errors.forEach((error, column) => {
      if (Math.abs(error) < SMALLEST_ERROR) return;
      for (const feature of features) this.correct(feature * COLUMNS.length + column, error);
    });
  }

  private correct(at: number, error: number): void {
    const before = Math.sqrt(this.squaredErrors[at]!);
    const after = Math.sqrt((this.squaredErrors[at]! += error ** 2));
    const evidence = (this.evidence[at]! += error - ((after - before) / RATE) * this.weights[at]!);
    const excess = Math.max(0, Math.abs(evidence) - L1);
    this.weights[at] = (-Math.sign(evidence) * excess) / ((SMOOTHING + after) / RATE + L2);
  }
}
