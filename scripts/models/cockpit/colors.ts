export const INTERIOR_COLORS = {
  dashboard: '#3A4252',
  recess: '#090C12',
  leather: '#303746',
  fabric: '#8E99AE',
  fascia: '#A9B0BD',
  lowerFascia: '#4A4C55',
  pillar: '#A5B3CC',
  headliner: '#59657E',
  chrome: '#C5CEDA',
  display: '#14243C',
  accent: '#58B4FF',
} as const;
