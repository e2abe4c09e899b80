export const CLOUD_PATH = 'M12 30a12 12 0 0 1 1-24a17 17 0 0 1 31-3a14 14 0 0 1 6 27z';
export const CRESCENT_PATH = 'M6-30a30 30 0 1 0 24 44a26 26 0 0 1-24-44z';
export const BIRD_PATH = 'M0 0q5-6 9 0q4-6 9 0';
