/** The stock balance, shared with the server through `contracts/stock.json`. */
import Big from 'big.js';

import type { Schemas } from '../../api/types';
import { normalizeText } from '../text';

export type Movement = Schemas['ItemMovementDetails'];

/** Movements of one logbook with equal keys share a balance. */
export interface StockKey {
  itemKey: string;
  unitKey: string;
}

export function getStockKey(movement: Movement): StockKey {
  return { itemKey: normalizeText(movement.item_name), unitKey: normalizeText(movement.unit) };
}

export function getSignedQuantity({ direction, quantity }: Movement): string {
  return direction === 'out' ? `-${quantity}` : quantity;
}

export function sumQuantities(signedQuantities: string[]): string {
  return signedQuantities.reduce((sum, quantity) => sum.plus(quantity), new Big(0)).toFixed();
}

/** Returns the balance after each of `movements`, which are the latest ones, newest first. */
export function listRunningBalances(currentBalance: string, movements: Movement[]): string[] {
  let balance = new Big(currentBalance);
  return movements.map(movement => {
    const balanceAfter = balance.toFixed();
    balance = balance.minus(getSignedQuantity(movement));
    return balanceAfter;
  });
}
