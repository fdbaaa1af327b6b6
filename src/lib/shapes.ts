export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are those of the top left corner. */
export interface Rectangle extends Size {
  x: number;
  y: number;
}
