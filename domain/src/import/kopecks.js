// Whole kopecks, for searches that add too often for decimals. The largest budget is a safe integer.
import Big from 'big.js';

export const toKopecks = (amount) => Big(amount).times(100).round(0, Big.roundHalfUp).toNumber();
export const fromKopecks = (kopecks) => Big(kopecks).div(100).toFixed(2);
