import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

import type { SoundEffect, SoundLoop } from '../../src/services/audioService';

const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 0.85 * 32_767;

interface Sound {
  readonly durationSec: number;
  readonly computeSample: (timeSec: number) => number;
}

function computeSine(frequencyHz: number, timeSec: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

/** Returns a sine with a 2 ms attack and an exponential decay; silence before `timeSec` 0. */
function computeDecayingSine(frequencyHz: number, decaySec: number, timeSec: number): number {
  if (timeSec < 0) return 0;
  return Math.min(1, timeSec / 0.002) * Math.exp(-timeSec / decaySec) * computeSine(frequencyHz, timeSec);
}

/** Every frequency is a whole number of hertz, so one second loops without a click. */
function computeEngineSample(timeSec: number): number {
  const crankshaftFrequencyHz = 29;
  let sample = 0;
  // A phone's speaker reproduces little below 200 Hz, so the upper harmonics carry the pitch.
  for (let harmonic = 2; harmonic <= 26; harmonic += 1) {
    const amplitude = (harmonic % 2 === 0 ? 1 : 0.3) / harmonic ** 0.9;
    const phaseOffsetSec = harmonic ** 2 * 0.0007;
    sample += amplitude * computeSine(harmonic * crankshaftFrequencyHz, timeSec + phaseOffsetSec);
  }
  return sample * (1 + 0.08 * computeSine(7, timeSec));
}

const SOUNDS: Record<SoundEffect | SoundLoop, Sound> = {
  engine: { durationSec: 2, computeSample: computeEngineSample },
  clearanceWarning: {
    durationSec: 0.5,
    computeSample: (timeSec) => (timeSec < 0.125 ? Math.sqrt(computeSine(4, timeSec)) * computeSine(880, timeSec) : 0),
  },
  contact: {
    durationSec: 0.45,
    computeSample: (timeSec) =>
      computeDecayingSine(78, 0.08, timeSec) +
      0.8 * computeDecayingSine(187, 0.05, timeSec) +
      0.5 * computeDecayingSine(331, 0.035, timeSec) +
      0.3 * computeDecayingSine(613, 0.015, timeSec),
  },
  gearChange: {
    durationSec: 0.2,
    computeSample: (timeSec) =>
      0.5 * computeDecayingSine(1400, 0.005, timeSec) + computeDecayingSine(420, 0.015, timeSec - 0.06),
  },
  star: {
    durationSec: 1.6,
    computeSample: (timeSec) =>
      computeDecayingSine(1047, 0.2, timeSec) +
      computeDecayingSine(1319, 0.2, timeSec - 0.18) +
      computeDecayingSine(1568, 0.22, timeSec - 0.36),
  },
};

for (const [name, { durationSec, computeSample }] of Object.entries(SOUNDS)) {
  const samples = Array.from({ length: durationSec * SAMPLE_RATE_HZ }, (_, index) => computeSample(index / SAMPLE_RATE_HZ));
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', samples.map((sample) => Math.round((sample / peak) * PEAK_AMPLITUDE)));
  writeFileSync(`assets/sounds/${name}.wav`, waveFile.toBuffer());
}
