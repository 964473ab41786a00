// Only the server reads estimates, so these are not among the messages that the app loads.
export default {
  ru: {
    import_already_undone: 'Этот импорт уже отменён',
    import_adds_nothing: 'Добавлять нечего: позиций нет, а такие разделы уже есть',
    estimate_already_in_budget:
      'Позиций, которые уже есть в бюджете: {{lines}}, на {{total}}. Импорт добавит их ещё раз',
    budget_file_name: 'Смета — {{project}}',
    estimate_names: {
      section: 'Без раздела',
      unnamed: 'Без названия',
      charges: 'Налоги и надбавки',
      discount: 'Скидка',
      tax: 'НДС',
      surcharge: 'Надбавка',
      difference: 'Разница с итогом сметы',
      rounding: 'Округление скидки',
    },
    import_not_found: 'Импорта, который нужно обновить, больше нет. Добавьте смету как новую',
    import_edited_since:
      'Позиции этой сметы только что изменили. Проверьте список изменений ещё раз',
    import_has_newer: 'Сначала отмените более позднее обновление этой сметы',

    estimate_pdf: 'PDF не читается. Попросите у подрядчика файл Excel или вставьте ячейки',
    estimate_not_text: 'Это не таблица. Выберите файл Excel, ODS или CSV',
    estimate_password: 'Файл защищён паролем. Сохраните копию без пароля',
    estimate_damaged:
      'Файл повреждён. Откройте его в Excel и сохраните заново или попросите другой',
    estimate_unpacks_too_large:
      'В распакованном виде файл больше {{limit}} МБ. Скопируйте смету в новую книгу',
    estimate_too_heavy:
      'Файл слишком сложный: не хватило времени или памяти. Скопируйте смету в новую книгу',
    estimate_busy: 'Ещё читаются ваши предыдущие файлы. Повторите через несколько секунд',
    estimate_no_sheet: 'В файле нет такого листа',
    estimate_other_currency:
      'Смета составлена в другой валюте, а бюджет ведётся в рублях. Пересчитайте цены в рубли',
    estimate_state_norms:
      'Это смета по государственным нормам (ФЕР, ТЕР, ГЭСН), с зарплатой и накладными под каждой работой. Попросите обычную: работа, количество, цена',
    estimate_empty: 'Здесь пусто. Вставьте ячейки сметы или выберите другой файл',
    estimate_not_found:
      'Не похоже на смету. Нужны столбцы: наименование, единица, количество и цена',
    estimate_no_lines: 'В таблице нет ни одной позиции с ценой или суммой',
    estimate_open_quote: 'В строке {{row}} не закрыта кавычка. Закройте или уберите её',
    estimate_too_many_rows:
      'В файле больше {{limit}} строк, а в смете может быть до {{lines}} позиций',
    estimate_too_wide:
      'Таблица слишком широкая: больше {{limit}} столбцов или очень длинные строки',
    estimate_too_many_lines: 'В смете может быть не больше {{limit}} позиций',
    estimate_too_many_sections: 'В смете может быть не больше {{limit}} разделов',
    estimate_mapping_invalid: 'Укажите столбец с наименованием и столбец с ценой или суммой',

    estimate_discount: 'Итог файла не подтверждает эту скидку',
    estimate_discount_or_payment:
      'Это скидка или оплата? Скидка снизит цены, а оплату переносить не нужно',
    estimate_tax: 'Итог файла не добавляет этот налог или наценку к ценам',
    estimate_reserve: 'Итог файла не включает этот резерв',
    estimate_negative: 'Итог файла не подтверждает этот вычет',
    estimate_not_in_total:
      'Итог файла не включает эту строку. Если за неё нужно платить, сделайте её позицией',
    estimate_partial_total: 'Похоже на итог части строк: сверить его не с чем',
    estimate_payment: 'Авансы и оплаты не переносятся',
    estimate_included: 'Это часть другой суммы («в том числе»)',
    estimate_after_total: 'Строка стоит после общего итога',
    estimate_above_table: 'Строка стоит выше заголовка таблицы',
    estimate_words_for_figure: 'Вместо числа в рублях или количества написано «{{words}}»',
    estimate_ambiguous: '«{{typed}}» — это {{thousands}} или {{fraction}}? Напишите одно из двух',
    estimate_no_name: 'Нет наименования',
    estimate_no_price: 'Нет ни цены, ни суммы',
    estimate_no_quantity: 'Количество не указано или равно нулю',
    estimate_quantity_too_large: 'Количество больше 1 000 000',
    estimate_amount_too_large: 'Цена или сумма больше 999 999 999,99 ₽',
    estimate_extra_cells:
      'Ячеек больше, чем столбцов: возможно, запятая разбила число или название',
    estimate_unread: 'Числа стоят не в столбцах количества, цены и суммы',
    estimate_remark: 'Это примечание или раздел без позиций',
    estimate_looks_like_total: 'Похоже на итог других строк, а не на позицию',

    estimate_line_differs: 'В файле {{stated}}, а количество × цена — {{ours}} ({{difference}})',
    estimate_total_differs: 'Итог в файле — {{stated}}, по позициям — {{ours}} ({{difference}})',

    estimate_equals_difference: 'Итоги расходятся ровно на сумму этой строки',
    estimate_rival_prices:
      'В файле два набора цен. Взяли «{{taken}}», а не «{{header}}». Эти цены увидит клиент',
    estimate_spent_unread: 'Потраченное «{{words}}» не прочитано и не переносится',
    estimate_taken_whole: 'Количества нет, и сумма не делится на цену: взяли 1 × сумму',
    estimate_quantity_assumed: 'Количество не указано: взяли 1',
    estimate_text_shortened: 'Текст длиннее {{limit}} знаков и сокращён',
    estimate_read_as_heading: 'Сумма равна позициям ниже, поэтому строка стала разделом',
    estimate_may_be_total:
      'Сумма близка к итогу остальных строк. Если это итог или раздел, уберите её из позиций',
    estimate_no_header: 'Заголовков нет: проверьте, верно ли выбраны столбцы',
    estimate_column_unused: 'Столбец «{{header}}» не учтён: проверьте, верно ли выбраны столбцы',
    estimate_cost_as_sum: '«{{header}}» — сумма строки. Если это цена за единицу, смените столбец',
    estimate_not_roubles: 'Числа из столбца «{{header}}» взяты как рубли, без пересчёта',
  },
  en: {
    import_already_undone: 'This import was already undone',
    import_adds_nothing: 'Nothing to add: there are no lines, and these sections already exist',
    estimate_already_in_budget:
      'Lines that the budget already has: {{lines}}, worth {{total}}. Importing adds them again',
    budget_file_name: 'Estimate — {{project}}',
    estimate_names: {
      section: 'General',
      unnamed: 'Unnamed',
      charges: 'Taxes and surcharges',
      discount: 'Discount',
      tax: 'VAT',
      surcharge: 'Surcharge',
      difference: 'Difference from the estimate’s total',
      rounding: 'Rounding of the discount',
    },
    import_not_found: 'The import to update is gone. Add the estimate as a new one',
    import_edited_since: 'This estimate’s lines have just been edited. Check the changes again',
    import_has_newer: 'First undo the later update of this estimate',

    estimate_pdf: 'A PDF cannot be read. Ask the contractor for the Excel file, or paste the cells',
    estimate_not_text: 'This is not a spreadsheet. Pick an Excel, ODS or CSV file',
    estimate_password: 'The file has a password. Save a copy without one',
    estimate_damaged: 'The file is damaged. Open it in Excel and save it again, or ask for another',
    estimate_unpacks_too_large:
      'Unpacked, the file is over {{limit}} MB. Copy the estimate into a new workbook',
    estimate_too_heavy:
      'The file took too much time or memory to read. Copy the estimate into a new workbook',
    estimate_busy: 'Your earlier files are still being read. Try again in a few seconds',
    estimate_no_sheet: 'The file has no such sheet',
    estimate_other_currency:
      'The estimate is in another currency, and the budget is in roubles. Convert its prices',
    estimate_state_norms:
      'This is a state-norm estimate, with wages and overheads under each job. Ask for a plain one: job, quantity, price',
    estimate_empty: 'There is nothing here. Paste the cells of an estimate, or pick another file',
    estimate_not_found:
      'This does not look like an estimate. It needs columns for name, unit, quantity and price',
    estimate_no_lines: 'The table has no line with a price or a sum',
    estimate_open_quote: 'A quotation mark in row {{row}} is not closed. Close it or remove it',
    estimate_too_many_rows:
      'The file has over {{limit}} rows; a budget holds up to {{lines}} lines',
    estimate_too_wide: 'The table is too wide: over {{limit}} columns, or very long rows',
    estimate_too_many_lines: 'A budget can have at most {{limit}} lines',
    estimate_too_many_sections: 'A budget can have at most {{limit}} sections',
    estimate_mapping_invalid: 'Choose a column for the name, and one for the price or the sum',

    estimate_discount: 'The file’s total does not bear out this discount',
    estimate_discount_or_payment:
      'Is this a discount or a payment? A discount lowers the prices, and a payment stays out',
    estimate_tax: 'The file’s total does not add this tax or markup to the prices',
    estimate_reserve: 'The file’s total does not include this reserve',
    estimate_negative: 'The file’s total does not bear out this credit',
    estimate_not_in_total:
      'The file’s total skips this row. If it has to be paid for, make it a line',
    estimate_partial_total: 'It looks like a total of some of the rows, and cannot be checked',
    estimate_payment: 'Advances and payments are not imported',
    estimate_included: 'This is a part of another sum',
    estimate_after_total: 'The row comes after the final total',
    estimate_above_table: 'The row is above the table’s header',
    estimate_words_for_figure: 'It says “{{words}}” in place of a quantity or roubles',
    estimate_ambiguous: 'Is “{{typed}}” {{thousands}} or {{fraction}}? Write one of the two',
    estimate_no_name: 'It has no name',
    estimate_no_price: 'It has no price and no sum',
    estimate_no_quantity: 'The quantity is missing or zero',
    estimate_quantity_too_large: 'The quantity is over 1,000,000',
    estimate_amount_too_large: 'The price or the sum is over 999,999,999.99 ₽',
    estimate_extra_cells: 'More cells than columns: a comma may have split a number or a name',
    estimate_unread: 'Its numbers are outside the columns for quantity, price and sum',
    estimate_remark: 'This is a note, or a section with no lines',
    estimate_looks_like_total: 'It looks like a total of other rows, not a line',

    estimate_line_differs:
      'The file says {{stated}}; quantity × price is {{ours}} ({{difference}})',
    estimate_total_differs:
      'The file’s total is {{stated}}; its lines give {{ours}} ({{difference}})',

    estimate_equals_difference: 'The totals differ by exactly this row’s sum',
    estimate_rival_prices:
      'The file has two sets of prices. We took “{{taken}}”, not “{{header}}”. The client will see them',
    estimate_spent_unread: 'The spending “{{words}}” could not be read and is not imported',
    estimate_taken_whole: 'No quantity, and the price does not divide the sum: taken as 1 × sum',
    estimate_quantity_assumed: 'No quantity is given: taken as 1',
    estimate_text_shortened: 'The text is over {{limit}} characters and was shortened',
    estimate_read_as_heading: 'Its sum equals the lines below, so the row became a section',
    estimate_may_be_total:
      'Its sum is near that of all other rows. If it is a total or a section, it should not be a line',
    estimate_no_header: 'There are no headers: check that the columns are right',
    estimate_column_unused: 'The column “{{header}}” is not counted: check the columns',
    estimate_cost_as_sum: '“{{header}}” is taken as the line’s sum. If it is a price, change it',
    estimate_not_roubles: 'The figures under “{{header}}” are taken as roubles, not converted',
  },
};
