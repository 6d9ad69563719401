export type MapsPorts = object;
