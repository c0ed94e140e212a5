import { AsyncLocalStorage } from 'node:async_hooks';

const skewStorage = new AsyncLocalStorage();
const RealDate = Date;

globalThis.Date = class SkewedDate extends RealDate {
  constructor(...values) {
    super(...(values.length > 0 ? values : [SkewedDate.now()]));
  }

  static now() {
    return RealDate.now() + (skewStorage.getStore() ?? 0);
  }
};

/** Runs `action`, and all that it awaits, on a clock that is `skewMs` ahead. */
export function runWithClockSkew(skewMs, action) {
  return skewStorage.run(skewMs, action);
}
