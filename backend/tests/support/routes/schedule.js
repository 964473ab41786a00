import { row } from './row.js';

const heir = ({ people }) => ({ memberId: people.view.membershipId });
const STAGE = { name: 'Планировка', durationDays: 3 };
const reason = 'Добавили балкон';

// prettier-ignore
export const rows = [
  //                                                     owner   view    none    client  outsider
  //                                                         edit    noBudget cardOnly revoked noToken
  row('POST /projects',                                 '201 201 201 201 201 201 201 201 201 401', { body: { name: 'Дом', designStartDate: '2027-02-01' } }),
  row('GET /projects',                                  '200 200 200 200 200 200 200 200 200 401'),
  row('GET /today',                                     '200 200 200 200 200 200 200 200 200 401'),
  row('GET /projects/:id',                              '200 200 200 200 200 200 200 404 404 401'),
  row('PATCH /projects/:id',                            '200 403 403 403 403 403 403 404 404 401', { body: { name: 'Лофт' } }),
  row('DELETE /projects/:id',                           '200 403 403 403 403 403 403 404 404 401', { fresh: true }),
  row('POST /projects/:id/transfer',                    '200 403 403 403 403 403 403 404 404 401', { body: heir, fresh: true }),

  row('POST /projects/:id/stages',                      '201 201 403 201 403 403 403 404 404 401', { body: { ...STAGE, reason } }),
  row('POST /projects/:id/stages/batch',                '201 201 403 201 403 403 403 404 404 401', { body: { stages: [STAGE], reason } }),
  row('POST /projects/:id/plan',                        '200 200 403 200 403 403 403 404 404 401', { body: { phase: 'design', added: [STAGE], reason } }),
  row('PATCH /stages/:id',                              '200 200 403 200 403 403 403 404 404 401', { on: 'stage', body: { ...STAGE, reason } }),
  row('DELETE /stages/:id',                             '200 200 403 200 403 403 403 404 404 401', { on: 'stage' }),
  row('POST /stages/:id/move',                          '200 200 403 200 403 403 403 404 404 401', { on: 'stage', body: {} }),
  row('POST /stages/:id/changes',                       '201 201 403 201 403 403 403 404 404 401', { on: 'stage', body: { kind: 'shift', days: 2, reason: 'Ждём плитку' } }),
  row('POST /stages/:id/complete',                      '200 200 403 200 403 403 403 404 404 401', { on: 'stage', fresh: true }),
  row('POST /stages/:id/reopen',                        '200 200 403 200 403 403 403 404 404 401', { on: 'doneStage', fresh: true }),
  row('POST /projects/:id/renovation',                  '201 403 403 403 403 403 403 404 404 401', { body: { startDate: '2027-02-01' }, fresh: true }),
  row('POST /projects/:id/handover',                    '200 403 403 403 403 403 403 404 404 401', { on: 'finished', fresh: true }),
  row('DELETE /projects/:id/handover',                  '200 403 403 403 403 403 403 404 404 401', { on: 'handedOver', fresh: true }),
  row('GET /projects/:id/schedule',                     '200 200 200 200 403 403 200 404 404 401'),
];

export function makers({ owner, project, path, make, after }) {
  return {
    project: async () => project,
    renovation: after('project', () =>
      owner.post(`${path}/renovation`, { startDate: '2027-01-11' }),
    ),
    finished: after('renovation', () => make.doneStage()),
    handedOver: after('finished', () => owner.post(`${path}/handover`)),
    stage: () => owner.post(`${path}/stages`, { name: 'Замер', durationDays: 5, reason }),
    doneStage: after('stage', ({ id }) => owner.post(`/stages/${id}/complete`)),
  };
}
