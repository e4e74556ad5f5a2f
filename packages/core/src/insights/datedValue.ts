export interface DatedValue {
  readonly epochDay: number;
  readonly value: number;
}
