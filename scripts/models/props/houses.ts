import { PALETTE } from '../../../src/scene/palette';
import type { PropDefinition } from '../mesh/bakeModel';
import type { ModelBuilder } from '../mesh/ModelBuilder';
import {
  addGabledBlock,
  addGabledShadow,
  addWindow,
  type BlockColors,
  type BlockSize,
} from './buildingParts';

interface HouseShape {
  /** Height of the window centers on each floor. */
  readonly windowHeightsM: readonly number[];
  readonly hasFrontGable: boolean;
}

interface HouseColors extends BlockColors {
  readonly door: string;
}

const SIDE_M = 6.8;
const WALL_Z = SIDE_M / 2;
const WINDOW_SIZE_M = [0.95, 1.25] as const;
const HOUSE_COLORS: HouseColors[] = [
  { wall: '#F8E3B8', roof: '#CF6F54', door: '#2F7F86' },
  { wall: '#F8CDBB', roof: '#66748F', door: '#C8553F' },
  { wall: '#C6E2F2', roof: '#B9604F', door: '#35568C' },
  { wall: '#FAF1E1', roof: '#D98A62', door: '#C8553F' },
  { wall: '#D9EEDC', roof: '#78849B', door: '#2F7F86' },
];

export const COTTAGE = defineHouse({ windowHeightsM: [1.65], hasFrontGable: false });
export const HOUSE = defineHouse({ windowHeightsM: [1.65, 4.05], hasFrontGable: false });
export const GABLED_HOUSE = defineHouse({ windowHeightsM: [1.65, 4.05], hasFrontGable: true });

export const GARDEN_PATH: PropDefinition = {
  variants: [
    (builder) => {
      for (let index = -3; index <= 3; index++) {
        builder.addPanel([0, 0.02, index * 0.7], [1.1, 0.6], PALETTE.curb, {
          rotation: [-Math.PI / 2, 0, 0],
        });
      }
    },
  ],
};

function defineHouse(shape: HouseShape): PropDefinition {
  const size: BlockSize = {
    widthM: SIDE_M,
    depthM: SIDE_M,
    heightM: Math.max(...shape.windowHeightsM) + 1.5,
    riseM: 2.4,
  };
  const alignRidge = (builder: ModelBuilder): ModelBuilder =>
    builder.withTransform({ rotation: [0, shape.hasFrontGable ? Math.PI / 2 : 0, 0] });
  return {
    variants: HOUSE_COLORS.map((colors) => (builder) => {
      addGabledBlock(alignRidge(builder), size, colors);
      addChimney(alignRidge(builder), size.heightM + size.riseM);
      addWindows(builder, shape, colors.door);
      if (shape.hasFrontGable) addWindow(builder, [0, size.heightM + 0.7, WALL_Z], [0.65, 0.75]);
      addEntrance(builder.withTransform({ position: [0, 0, WALL_Z] }), colors);
    }),
    addShadow: (builder) => addGabledShadow(alignRidge(builder), size),
  };
}

function addChimney(builder: ModelBuilder, ridgeY: number): void {
  builder.addBox([1.7, ridgeY - 0.1, 0.9], [0.65, 1.5, 0.65], '#D8B7A0');
  builder.addBox([1.7, ridgeY + 0.7, 0.9], [0.8, 0.14, 0.8], PALETTE.trim);
}

function addWindows(builder: ModelBuilder, shape: HouseShape, shutterColor: string): void {
  builder.addMirrored((half) => {
    const side = half.withTransform({ rotation: [0, Math.PI / 2, 0] });
    const back = half.withTransform({ rotation: [0, Math.PI, 0] });
    for (const y of shape.windowHeightsM) {
      addWindow(half, [2.1, y, WALL_Z], WINDOW_SIZE_M, shutterColor);
      addWindow(side, [-1.5, y, WALL_Z], WINDOW_SIZE_M);
      addWindow(side, [1.5, y, WALL_Z], WINDOW_SIZE_M);
    }
    addWindow(back, [1.6, Math.max(...shape.windowHeightsM), WALL_Z], WINDOW_SIZE_M);
  });
}

function addEntrance(builder: ModelBuilder, colors: HouseColors): void {
  builder.addPanel([0, 1.25, 0.07], [1.25, 2.3], PALETTE.trim);
  builder.addPanel([0, 1.22, 0.09], [0.98, 2.1], colors.door);
  builder.addPanel([0, 1.8, 0.11], [0.5, 0.5], '#C4DEEC');
  builder.addBox([0, 2.55, 0.35], [1.8, 0.1, 0.9], colors.roof, { rotation: [0.3, 0, 0] });
  builder.addBox([0, 0.1, 0.35], [1.6, 0.2, 0.7], PALETTE.curb);
}
