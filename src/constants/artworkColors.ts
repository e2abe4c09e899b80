export type LandscapeColors = Record<
  'sky' | 'halo' | 'sun' | 'farHill' | 'nearHill' | 'path' | 'foreground' | 'stem' | 'leaf',
  string
>;

const LIGHT_MORNING: LandscapeColors = {
  sky: '#DCE9FD',
  halo: '#EEF5FF',
  sun: '#FFCF94',
  farHill: '#BBD2F8',
  nearHill: '#8DB2F2',
  path: '#EAF2FF',
  foreground: '#5A8BE8',
  stem: '#1F4FB8',
  leaf: '#3B73DF',
};

const DARK_NIGHT: LandscapeColors = {
  sky: '#111C3D',
  halo: '#1A2952',
  sun: '#F6E3BC',
  farHill: '#1D3166',
  nearHill: '#25438C',
  path: '#5E86D6',
  foreground: '#2F58B5',
  stem: '#9CC2FF',
  leaf: '#6AA0F5',
};

export const LIGHT_LANDSCAPES = {
  morning: LIGHT_MORNING,
  afternoon: {
    ...LIGHT_MORNING,
    sky: '#CDE5FD',
    halo: '#E9F5FF',
    sun: '#FFD884',
    farHill: '#AECFF7',
  },
  evening: {
    sky: '#EADFF7',
    halo: '#FDEBE4',
    sun: '#FFB489',
    farHill: '#C7C2F1',
    nearHill: '#9DA3EC',
    path: '#FBEDEB',
    foreground: '#6E79DD',
    stem: '#3C40A8',
    leaf: '#5A60CE',
  },
  night: {
    ...LIGHT_MORNING,
    sky: '#CAD7F6',
    halo: '#E2EAFD',
    farHill: '#AABFF0',
    nearHill: '#839FE8',
  },
} satisfies Record<string, LandscapeColors>;

export const DARK_LANDSCAPES = {
  morning: { ...DARK_NIGHT, sky: '#15264F', halo: '#263B6E', sun: '#E9BE88' },
  afternoon: { ...DARK_NIGHT, sky: '#142C5A', halo: '#234379', sun: '#EBCB86', farHill: '#1E3B7A' },
  evening: {
    sky: '#211C47',
    halo: '#3B2C5C',
    sun: '#E8A47E',
    farHill: '#2C2D6B',
    nearHill: '#373D8E',
    path: '#8481D2',
    foreground: '#4850B3',
    stem: '#C0BEFF',
    leaf: '#9597F2',
  },
  night: DARK_NIGHT,
} satisfies Record<string, LandscapeColors>;
