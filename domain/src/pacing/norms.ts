/**
 * How lap times usually relate, from the legal swims with complete, even splits among 169,991
 * official results of 2009–2026. Courses are pooled; the swims lean elite and are pad-timed.
 *
 * The results are the meet organisers', as published in these GitHub repositories:
 * bigcurl/lenex-parser, Slthy/Microplus-Lenex, gpilgrim2670/Pilgrim_Data, ajoe2/tunas and
 * Tiim/lenex-java (MIT), konrad2002/lenexparser (Apache-2.0), palisadoes/fina, jgolliher/hyparse,
 * aklepptv/hytek-tools and lordcod/LenexPy.
 */
import type { Stroke } from '../events';

export type UsualRange = readonly [p10: number, median: number, p90: number];

/** Ratios of lap times in a race of three laps or more. The middle is all laps but the two ends. */
export interface LapNorms {
  firstToMiddle: UsualRange;
  lastToMiddle: UsualRange;
  /** The mean ratio of a lap to the one before, from lap 2 on. */
  nextToPrevious: UsualRange;
}

type Row = readonly [
  distance: number,
  every: number,
  first: UsualRange,
  last: UsualRange,
  next: UsualRange,
];

export const MANY_LAP_NORMS: Record<Stroke, readonly Row[]> = {
  FR: [
    [100, 25, [0.8296, 0.8806, 0.9037], [0.97, 1.0118, 1.04], [0.9966, 1.0165, 1.0359]],
    [200, 25, [0.8406, 0.8628, 0.8866], [0.9688, 0.994, 1.0342], [0.9981, 1.005, 1.014]],
    [200, 50, [0.8742, 0.9128, 0.9345], [0.9732, 1.0031, 1.0348], [0.9892, 1.0067, 1.0265]],
    [400, 25, [0.822, 0.8516, 0.8785], [0.9358, 0.9672, 0.9959], [0.9978, 1.0008, 1.0045]],
    [400, 50, [0.8783, 0.9078, 0.9306], [0.9503, 0.9795, 1.0077], [0.9935, 0.9996, 1.0065]],
    [800, 25, [0.8235, 0.8606, 0.8811], [0.9012, 0.9509, 0.9896], [0.998, 0.9997, 1.0017]],
    [800, 50, [0.8776, 0.9085, 0.9327], [0.9343, 0.9675, 0.9961], [0.9963, 0.9993, 1.0023]],
    [1500, 25, [0.8161, 0.8523, 0.8926], [0.907, 0.9413, 0.9838], [0.9988, 1.0001, 1.0011]],
    [1500, 50, [0.8713, 0.9031, 0.9304], [0.9204, 0.9586, 0.9904], [0.9976, 0.9994, 1.0011]],
  ],
  BK: [
    [100, 25, [0.8869, 0.9213, 0.9465], [0.9786, 1.0165, 1.0458], [0.9966, 1.0197, 1.0373]],
    [200, 25, [0.8559, 0.8803, 0.9115], [0.9672, 0.9983, 1.0361], [0.9979, 1.0062, 1.0145]],
    [200, 50, [0.8902, 0.9185, 0.9419], [0.9724, 1.0043, 1.0371], [0.9888, 1.0077, 1.0285]],
  ],
  BR: [
    [100, 25, [0.7998, 0.8272, 0.853], [0.9978, 1.0365, 1.0611], [1.0075, 1.0257, 1.0421]],
    [200, 25, [0.7834, 0.8096, 0.8297], [1.0076, 1.0315, 1.0695], [1.0055, 1.0104, 1.0188]],
    [200, 50, [0.8565, 0.8825, 0.9035], [0.9923, 1.0231, 1.0546], [0.9987, 1.0169, 1.0364]],
  ],
  FL: [
    [100, 25, [0.7846, 0.8209, 0.8438], [1.0243, 1.0557, 1.0939], [1.0209, 1.0388, 1.0615]],
    [200, 25, [0.7751, 0.7961, 0.8212], [0.9951, 1.0397, 1.0957], [1.0053, 1.0131, 1.0255]],
    [200, 50, [0.8409, 0.8687, 0.8901], [0.9992, 1.0309, 1.0709], [1.0031, 1.0224, 1.0468]],
  ],
  IM: [
    [100, 25, [0.7283, 0.7492, 0.7731], [0.8828, 0.916, 0.9588], [0.9814, 1.0106, 1.0362]],
    [200, 25, [0.7225, 0.7474, 0.7614], [0.8479, 0.8845, 0.912], [0.9966, 1.0028, 1.0112]],
    [200, 50, [0.7466, 0.7857, 0.8169], [0.81, 0.8638, 0.9065], [0.9423, 0.9774, 1.0074]],
    [400, 25, [0.7219, 0.7525, 0.7782], [0.841, 0.8749, 0.9202], [0.9957, 0.9999, 1.0034]],
    [400, 50, [0.7766, 0.8065, 0.8336], [0.8327, 0.8676, 0.9021], [0.9874, 0.9953, 1.0039]],
  ],
};

/** Second lap to first, in a race of two laps of `every`. */
export const TWO_LAP_NORMS: Record<Stroke, readonly { every: number; ratio: UsualRange }[]> = {
  FR: [
    { every: 25, ratio: [1.0437, 1.0705, 1.1002] },
    { every: 50, ratio: [1.0538, 1.0831, 1.1234] },
  ],
  BK: [
    { every: 25, ratio: [1.0077, 1.0352, 1.0728] },
    { every: 50, ratio: [1.0349, 1.0643, 1.0971] },
  ],
  BR: [
    { every: 25, ratio: [1.1455, 1.1897, 1.2306] },
    { every: 50, ratio: [1.0995, 1.13, 1.1685] },
  ],
  FL: [
    { every: 25, ratio: [1.1542, 1.1855, 1.2359] },
    { every: 50, ratio: [1.113, 1.1456, 1.1903] },
  ],
  IM: [{ every: 50, ratio: [1.1073, 1.1747, 1.2332] }],
};

/** Each leg's median share of a medley's time. */
export const MEDLEY_SHARES = [
  { distance: 100, FL: 0.2042, BK: 0.2506, BR: 0.2953, FR: 0.2497 },
  { distance: 200, FL: 0.2152, BK: 0.2555, BR: 0.2922, FR: 0.2368 },
  { distance: 400, FL: 0.2256, BK: 0.2559, BR: 0.2878, FR: 0.2306 },
] as const;
