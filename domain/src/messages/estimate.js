export default {
  ru: {
    estimate_empty: 'Здесь пусто. Вставьте ячейки сметы или выберите другой файл',
    estimate_not_found:
      'Не похоже на смету. Нужны столбцы: наименование, единица, количество и цена',
    estimate_no_lines: 'В таблице нет ни одной позиции с ценой или суммой',
    estimate_spreadsheet:
      'Файлы Excel (.xlsx, .xls) не читаются. Скопируйте и вставьте ячейки или сохраните лист как CSV',
    estimate_pdf: 'PDF не читается. Вставьте ячейки из исходной таблицы или сохраните её как CSV',
    estimate_not_text: 'Это не текстовый файл. Вставьте ячейки сметы или сохраните её как CSV',
    estimate_open_quote: 'В строке {{row}} не закрыта кавычка. Закройте или уберите её',
    estimate_file_too_large: 'Файл больше {{limit}} МБ. Разделите смету на части',
    estimate_too_many_rows:
      'В файле больше {{limit}} строк, а в смете может быть до {{lines}} позиций',
    estimate_too_wide:
      'Таблица слишком широкая: больше {{limit}} столбцов или очень длинные строки',
    estimate_too_many_lines: 'В смете может быть не больше {{limit}} позиций',
    estimate_too_many_sections: 'В смете может быть не больше {{limit}} разделов',
    estimate_mapping_invalid: 'Укажите столбец с наименованием и столбец с ценой или суммой',

    estimate_discount: 'Скидки не переносятся',
    estimate_tax: 'НДС, налоги и наценки не переносятся',
    estimate_reserve: 'Резерв не переносится',
    estimate_payment: 'Авансы и оплаты не переносятся',
    estimate_included: 'Это часть другой суммы («в том числе»)',
    estimate_after_total: 'Строка стоит после общего итога',
    estimate_above_table: 'Строка стоит выше заголовка таблицы',
    estimate_words_for_figure: 'Вместо числа в рублях или количества написано «{{words}}»',
    estimate_ambiguous: '«{{typed}}» — это {{thousands}} или {{fraction}}? Напишите одно из двух',
    estimate_negative: 'Отрицательные числа не переносятся',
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

    estimate_taken_whole: 'Количества нет, и сумма не делится на цену: взяли 1 × сумму',
    estimate_quantity_assumed: 'Количество не указано: взяли 1',
    estimate_text_shortened: 'Текст длиннее {{limit}} знаков и сокращён',
    estimate_read_as_heading: 'Сумма равна позициям ниже, поэтому строка стала разделом',
    estimate_may_be_heading:
      'Строка стала позицией. Если это раздел с итогом, уберите из неё сумму',
    estimate_no_header: 'Заголовков нет: проверьте, верно ли выбраны столбцы',
    estimate_column_unused: 'Столбец «{{header}}» не учтён: проверьте, верно ли выбраны столбцы',
    estimate_cost_as_sum: '«{{header}}» — сумма строки. Если это цена за единицу, смените столбец',
    estimate_not_roubles: 'Числа из столбца «{{header}}» взяты как рубли, без пересчёта',
  },
  en: {
    estimate_empty: 'There is nothing here. Paste the cells of an estimate, or pick another file',
    estimate_not_found:
      'This does not look like an estimate. It needs columns for name, unit, quantity and price',
    estimate_no_lines: 'The table has no line with a price or a sum',
    estimate_spreadsheet:
      'Excel files (.xlsx, .xls) cannot be read. Copy and paste the cells, or save the sheet as CSV',
    estimate_pdf: 'A PDF cannot be read. Paste the cells of the original sheet, or save it as CSV',
    estimate_not_text: 'This is not a text file. Paste the cells, or save the estimate as CSV',
    estimate_open_quote: 'A quotation mark in row {{row}} is not closed. Close it or remove it',
    estimate_file_too_large: 'The file is over {{limit}} MB. Split the estimate into parts',
    estimate_too_many_rows:
      'The file has over {{limit}} rows; a budget holds up to {{lines}} lines',
    estimate_too_wide: 'The table is too wide: over {{limit}} columns, or very long rows',
    estimate_too_many_lines: 'A budget can have at most {{limit}} lines',
    estimate_too_many_sections: 'A budget can have at most {{limit}} sections',
    estimate_mapping_invalid: 'Choose a column for the name, and one for the price or the sum',

    estimate_discount: 'Discounts are not imported',
    estimate_tax: 'VAT, taxes and markups are not imported',
    estimate_reserve: 'Reserves are not imported',
    estimate_payment: 'Advances and payments are not imported',
    estimate_included: 'This is a part of another sum',
    estimate_after_total: 'The row comes after the final total',
    estimate_above_table: 'The row is above the table’s header',
    estimate_words_for_figure: 'It says “{{words}}” in place of a quantity or roubles',
    estimate_ambiguous: 'Is “{{typed}}” {{thousands}} or {{fraction}}? Write one of the two',
    estimate_negative: 'Negative numbers are not imported',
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

    estimate_taken_whole: 'No quantity, and the price does not divide the sum: taken as 1 × sum',
    estimate_quantity_assumed: 'No quantity is given: taken as 1',
    estimate_text_shortened: 'The text is over {{limit}} characters and was shortened',
    estimate_read_as_heading: 'Its sum equals the lines below, so the row became a section',
    estimate_may_be_heading: 'Imported as a line. If it is a section with its total, clear the sum',
    estimate_no_header: 'There are no headers: check that the columns are right',
    estimate_column_unused: 'The column “{{header}}” is not counted: check the columns',
    estimate_cost_as_sum: '“{{header}}” is taken as the line’s sum. If it is a price, change it',
    estimate_not_roubles: 'The figures under “{{header}}” are taken as roubles, not converted',
  },
};
