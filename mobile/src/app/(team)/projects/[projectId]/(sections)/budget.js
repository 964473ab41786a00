export default function BudgetScreen() {
  return null;
}
