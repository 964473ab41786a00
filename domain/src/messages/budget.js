export default {
  ru: {
    too_many_budget_sections: 'В бюджете может быть не больше {{limit}} разделов',
    too_many_budget_items: 'В бюджете может быть не больше {{limit}} позиций',
    too_many_expenses: 'У позиции может быть не больше {{limit}} расходов',
    too_many_agreements: 'Бюджет можно согласовать не больше {{limit}} раз',
    budget_changed: 'Итог только что изменился. Проверьте его и согласуйте снова',
    expense_in_future: 'Этот день ещё не наступил. Запишите расход, когда он будет оплачен',
    not_an_invoice: 'В этом проекте нет такого счёта с суммой',
    invoice_refund: 'Возврат записывается на позицию, без счёта',
    over_invoice: 'Это больше суммы счёта. По нему можно записать ещё {{leftRu}}',
    invoice_recorded_elsewhere:
      'Здесь есть расход по счёту, который уже записан на позицию «{{name}}». Сначала удалите его там',
    amount_below_recorded:
      'По этому счёту в расходы записано больше. Сначала исправьте расходы в бюджете',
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
    too_many_agreements: 'A budget can be agreed at most {{limit}} times',
    budget_changed: 'The total has just changed. Check it, and agree again',
    expense_in_future: 'That day has not come yet. Record the expense once it is paid',
    not_an_invoice: 'This project has no such invoice with an amount',
    invoice_refund: 'A refund is recorded on the line, with no invoice',
    over_invoice: 'That is more than the invoice. It has {{leftEn}} left to record',
    invoice_recorded_elsewhere:
      'This holds an expense of an invoice that is now recorded on “{{name}}”. Remove it there first',
    amount_below_recorded:
      'More than that is recorded as expenses of this invoice. Correct them in the budget first',
    line_total_too_large: 'A line total cannot be over {{limitEn}}',
    zero_expense: 'Enter an amount other than zero',
    refund_over_spent: 'A refund cannot be more than was spent on the line',
    expense_has_refund:
      'Without this expense, refunds would exceed what was spent. Remove the refund first',
    estimate_file_too_large: 'The file is over {{limit}} MB. Remove its pictures, or split it',
  },
};
