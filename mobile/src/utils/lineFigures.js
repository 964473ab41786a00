import { formatMoney, formatQuantity } from '@turnkey/domain/money';

/** «12,5 м² × 1 234,57 ₽». */
export function lineFigures({ qty, unit, unitPrice }, language) {
  const amount = [formatQuantity(qty, language), unit].filter(Boolean).join(' ');
  return `${amount} × ${formatMoney(unitPrice, language)}`;
}
