import bakedProps from '../../../assets/models/props.json';
import type { BakedProp } from './bakedModel';
import type { ModelInstance } from './mergeModels';

export type PropName = keyof typeof bakedProps;

export const PROPS: Readonly<Record<PropName, BakedProp>> = bakedProps;

export interface Placement extends Omit<ModelInstance, 'model'> {
  readonly name: PropName;
}

/** The substitute of a prop in the small mirror images, or `null` to leave it out. */
const MIRROR_SUBSTITUTES: Partial<Record<PropName, PropName | null>> = {
  parkedCar: 'simpleParkedCar',
  roundTree: 'simpleTree',
  hedge: 'simpleHedge',
  cone: 'simpleCone',
  bush: null,
  flowers: null,
  grassTuft: null,
  gardenPath: null,
};

export function simplifyForMirrors(placements: readonly Placement[]): Placement[] {
  return placements.flatMap((placement) => {
    const substitute = MIRROR_SUBSTITUTES[placement.name];
    return substitute === null ? [] : [{ ...placement, name: substitute ?? placement.name }];
  });
}
