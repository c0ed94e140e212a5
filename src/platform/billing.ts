export interface Billing {
  getPlan(): Promise<unknown>;
}
