import { circleArea, speedOfSound } from '../correlations/basics';
import { botrosTime } from '../correlations/discharge';
import type { Estimate } from '../estimate';
import { withZ } from './zFactor';

interface Given {
  mode: string;
  volume: number;
  orifice: number;
  p1: number;
  t1: number;
  target: number;
  back: number;
  sg: number;
  k: number;
  cd: number;
  z?: number;
  design?: number;
  atmosphere: number;
}

export function estimateBlowdown(given: Given): Estimate {
  const { volume, orifice, p1, t1, target, back, sg, k, cd, design, atmosphere } = given;
  const adiabatic = given.mode === 'adiabatic';
  const halfDesign = design === undefined ? NaN : (design + atmosphere) / 2;

  const estimate = withZ({ pressure: p1, temperature: t1, sg, z: given.z }, (z) => {
    const timeScale = volume / (cd * circleArea(orifice) * speedOfSound(k, z, t1, sg));
    const discharge = { timeScale, k, start: p1, back };
    return {
      time: botrosTime(discharge, target, adiabatic),
      otherTime: botrosTime(discharge, target, !adiabatic),
      guidelineTime:
        halfDesign >= back && halfDesign < p1 ? botrosTime(discharge, halfDesign, adiabatic) : null,
    };
  });
  return { ...estimate, studyId: adiabatic ? 'blowdownAdiabatic' : 'blowdownIsothermal' };
}
