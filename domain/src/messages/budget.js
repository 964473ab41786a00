export default {
  ru: {
    too_many_budget_sections: 'В бюджете может быть не больше {{limit}} разделов',
    too_many_budget_items: 'В бюджете может быть не больше {{limit}} позиций',
    too_many_expenses: 'У позиции может быть не больше {{limit}} расходов',
    line_total_too_large: 'Сумма позиции не может быть больше {{limitRu}}',
    zero_expense: 'Введите сумму, отличную от нуля',
    refund_over_spent: 'Возврат не может быть больше, чем потрачено по позиции',
    expense_has_refund: 'Без этого расхода возвраты превысят потраченное. Сначала удалите возврат',
    estimate_file_too_large:
      'Файл больше {{limit}} МБ. Уберите из него картинки или разделите смету',
  },
  en: {
    too_many_budget_sections: 'A budget can have at most {{limit}} sections',
    too_many_budget_items: 'A budget can have at most {{limit}} lines',
    too_many_expenses: 'A line can have at most {{limit}} expenses',
    line_total_too_large: 'A line total cannot be over {{limitEn}}',
    zero_expense: 'Enter an amount other than zero',
    refund_over_spent: 'A refund cannot be more than was spent on the line',
    expense_has_refund:
      'Without this expense, refunds would exceed what was spent. Remove the refund first',
    estimate_file_too_large: 'The file is over {{limit}} MB. Remove its pictures, or split it',
  },
};
