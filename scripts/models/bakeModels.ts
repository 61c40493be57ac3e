import { writeFileSync } from 'node:fs';

import { BODY_CENTER_FORWARD_M } from '../../src/core/vehicle/dimensions';
import type { BakedModel } from '../../src/scene/models/bakedModel';
import {
  addCarShadow,
  addPlayerCar,
  addPlayerDoorMirrors,
  addPlayerSide,
  addPlayerWheel,
  PARKED_CAR,
  SIMPLE_PARKED_CAR,
} from './car/car';
import { addLitBrakeLamps, addLitReverseLamps } from './car/lamps';
import { addCabin } from './cockpit/cabin';
import { addNeedle, addWarningArcs } from './cockpit/instruments';
import { addSteeringWheel } from './cockpit/steeringWheel';
import { bakeModel, bakeProp } from './mesh/bakeModel';
import type { AddParts } from './mesh/ModelBuilder';
import * as houses from './props/houses';
import * as plants from './props/plants';
import { SCHOOL } from './props/school';
import { addLitLens, SIGNAL } from './props/signal';
import * as signs from './props/signs';
import * as streetFurniture from './props/streetFurniture';
import { addSky } from './sky';

const OUTPUT_DIRECTORY = 'assets/models';

/** Moves the origin from the center of the body to the rear axle, which a pose refers to. */
function bakeCarPart(addParts: AddParts): BakedModel {
  return bakeModel((builder) =>
    addParts(builder.withTransform({ position: [0, 0, BODY_CENTER_FORWARD_M] })),
  );
}

function writeAsset(name: string, content: object): void {
  const path = `${OUTPUT_DIRECTORY}/${name}.json`;
  const json = `${JSON.stringify(content)}\n`;
  writeFileSync(path, json);
  console.log(`${path}: ${Math.round(json.length / 1024)} KiB`);
}

writeAsset('sky', bakeModel(addSky));

writeAsset('car', {
  body: bakeCarPart(addPlayerCar),
  brakeLamps: bakeCarPart(addLitBrakeLamps),
  reverseLamps: bakeCarPart(addLitReverseLamps),
  shadow: bakeCarPart(addCarShadow),
  side: bakeCarPart(addPlayerSide),
  wheel: bakeModel(addPlayerWheel),
});

writeAsset('cockpit', {
  cabin: bakeCarPart(addCabin),
  doorMirrors: bakeCarPart(addPlayerDoorMirrors),
  warningArcs: bakeModel(addWarningArcs),
  needle: bakeModel(addNeedle),
  steeringWheel: bakeModel(addSteeringWheel),
});

writeAsset('signalLenses', {
  red: bakeModel((builder) => addLitLens(builder, 'red')),
  amber: bakeModel((builder) => addLitLens(builder, 'amber')),
  green: bakeModel((builder) => addLitLens(builder, 'green')),
});

writeAsset('props', {
  parkedCar: bakeProp(PARKED_CAR),
  simpleParkedCar: bakeProp(SIMPLE_PARKED_CAR),
  school: bakeProp(SCHOOL),
  signal: bakeProp(SIGNAL),
  cottage: bakeProp(houses.COTTAGE),
  house: bakeProp(houses.HOUSE),
  gabledHouse: bakeProp(houses.GABLED_HOUSE),
  gardenPath: bakeProp(houses.GARDEN_PATH),
  roundTree: bakeProp(plants.ROUND_TREE),
  simpleTree: bakeProp(plants.SIMPLE_TREE),
  poplar: bakeProp(plants.POPLAR),
  conifer: bakeProp(plants.CONIFER),
  bush: bakeProp(plants.BUSH),
  hedge: bakeProp(plants.HEDGE),
  simpleHedge: bakeProp(plants.SIMPLE_HEDGE),
  flowers: bakeProp(plants.FLOWERS),
  grassTuft: bakeProp(plants.GRASS_TUFT),
  cone: bakeProp(streetFurniture.CONE),
  simpleCone: bakeProp(streetFurniture.SIMPLE_CONE),
  pole: bakeProp(streetFurniture.POLE),
  lampPost: bakeProp(streetFurniture.LAMP_POST),
  fence: bakeProp(streetFurniture.FENCE),
  parkingSign: bakeProp(signs.PARKING_SIGN),
  uTurnLeftSign: bakeProp(signs.U_TURN_LEFT_SIGN),
  uTurnRightSign: bakeProp(signs.U_TURN_RIGHT_SIGN),
  narrowRoadSign: bakeProp(signs.NARROW_ROAD_SIGN),
  crossingSign: bakeProp(signs.CROSSING_SIGN),
});
