// The budget's script: see lazyParts.js.
export { BudgetSection } from './BudgetView';
export { PaidInvoice } from './PaidInvoice';
export { WhileUnrecorded } from './WhileUnrecorded';
