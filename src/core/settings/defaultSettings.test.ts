import { createDefaultSettings } from './defaultSettings';

test.each([
  { regionCode: 'JP', trafficSide: 'left', units: 'kmh' },
  { regionCode: 'GB', trafficSide: 'left', units: 'mph' },
  { regionCode: 'US', trafficSide: 'right', units: 'mph' },
  { regionCode: 'DE', trafficSide: 'right', units: 'kmh' },
  { regionCode: '', trafficSide: 'right', units: 'kmh' },
])(
  'region "$regionCode" defaults to $trafficSide-hand traffic and $units',
  ({ regionCode, ...expectedSettings }) => {
    expect(createDefaultSettings(regionCode)).toMatchObject(expectedSettings);
  },
);
