import bakedProps from '../../../assets/models/props.json';
import type { BakedProp } from './bakedModel';
import type { ModelInstance } from './mergeModels';

export type PropName = keyof typeof bakedProps;

export const PROPS: Readonly<Record<PropName, BakedProp>> = bakedProps;

export interface Placement extends Omit<ModelInstance, 'model'> {
  readonly name: PropName;
}
