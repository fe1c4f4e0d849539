export interface AngleParams {
  /** Given angles are multiples of this many degrees. */
  angleStep: number;
}

export interface LengthParams {
  maxLength: number;
}
