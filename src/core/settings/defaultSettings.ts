import type { Settings } from './settings';

/** ISO 3166-1 codes of the regions that drive on the left. */
const LEFT_HAND_TRAFFIC_REGIONS = `
  AG AI AU BB BD BM BN BS BT BW CC CK CX CY DM FJ FK GB GD GG GY HK ID IE IM IN JE JM JP KE KI KN
  KY LC LK LS MO MS MT MU MV MW MY MZ NA NF NP NR NU NZ PG PK PN SB SC SG SH SR SZ TC TH TK TL TO
  TT TV TZ UG VC VG VI WS ZA ZM ZW`
  .trim()
  .split(/\s+/);

const MPH_REGIONS = ['GB', 'US'];

export function createDefaultSettings(regionCode: string): Settings {
  return {
    disclaimerAccepted: false,
    units: MPH_REGIONS.includes(regionCode) ? 'mph' : 'kmh',
    steerSensitivity: 1,
    haptics: true,
    volume: 0.7,
    leftHanded: false,
    locale: 'system',
    difficulty: 'easy',
    trafficSide: LEFT_HAND_TRAFFIC_REGIONS.includes(regionCode) ? 'left' : 'right',
    ghostLines: true,
    cameraMode: 'chase',
    tutorialCompleted: false,
  };
}
