export type FacebookLogin = object;
