export const MOST_KM = 2000;
