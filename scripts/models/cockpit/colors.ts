export const INTERIOR_COLORS = {
  dashboard: '#3A4252',
  recess: '#090C12',
  leather: '#272D39',
  fabric: '#485266',
  fascia: '#A9B0BD',
  lowerFascia: '#4A4C55',
  pillar: '#596479',
  headliner: '#8791A3',
  chrome: '#C5CEDA',
  display: '#14243C',
  accent: '#58B4FF',
} as const;
