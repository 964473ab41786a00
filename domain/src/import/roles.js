// What a column of an estimate can hold.
export const FIGURE_ROLES = ['qty', 'price', 'materialPrice', 'sum', 'materialSum'];
export const COLUMN_ROLES = ['section', 'subsection', 'name', 'unit', ...FIGURE_ROLES];
