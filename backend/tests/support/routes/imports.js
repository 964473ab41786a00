import { BYTES } from '../budget.js';
import { SECRET_LINE } from '../callers.js';
import { row } from './row.js';

const CSV = Buffer.from('Наименование;Ед.;Кол-во;Цена\nПлитка;м²;2;1500\n');

// prettier-ignore
export const rows = [
  //                                                     owner   view    none    client  outsider
  //                                                         edit    noBudget cardOnly revoked noToken
  row('POST /projects/:id/budget/import/preview',       '200 200 403 403 403 403 403 404 404 401', { body: CSV, headers: BYTES }),
  row('POST /projects/:id/budget/import',               '201 201 403 403 403 403 403 404 404 401', { body: { sections: [{ name: 'Стены', items: [SECRET_LINE] }] } }),
  row('POST /budget/imports/:id/undo',                  '200 200 403 403 403 403 403 404 404 401', { on: 'import' }),
  row('GET /projects/:id/budget/export',                '200 200 200 403 403 403 200 404 404 401'),
];

export function makers({ owner, path }) {
  const sections = [{ name: 'Полы', items: [SECRET_LINE] }];
  return {
    import: () => owner.post(`${path}/budget/import`, { sections }),
  };
}
