export interface Clock {
  getTimeMs(): number;
}
