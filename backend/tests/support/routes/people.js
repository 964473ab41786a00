import { row } from './row.js';

async function codeEntry({ world }) {
  const phone = world.newPhone();
  await world.anonymous.post('/auth/sms/request', { phone });
  return { phone, code: world.lastCode(phone) };
}
const refreshToken = async ({ people }) => ({
  refreshToken: (await people.outsider.newSession()).refreshToken,
});
const newPhone = ({ world }) => ({ phone: world.newPhone() });
const invite = (scene) => ({ ...newPhone(scene), role: 'staff' });
const cardOnly = ({ people }) => ({ userId: people.cardOnly.id });

// prettier-ignore
export const rows = [
  //                                                     owner   view    none    client  outsider
  //                                                         edit    noBudget cardOnly revoked noToken
  row('GET /health',                                    '200 200 200 200 200 200 200 200 200 200'),
  row('GET /auth/privacy',                              '200 200 200 200 200 200 200 200 200 200'),
  row('POST /auth/sms/request',                         '200 200 200 200 200 200 200 200 200 200', { body: newPhone }),
  row('POST /auth/sms/verify',                          '200 200 200 200 200 200 200 200 200 200', { body: codeEntry }),
  row('POST /auth/refresh',                             '200 200 200 200 200 200 200 200 200 200', { body: refreshToken }),
  row('POST /auth/sign-out',                            '200 200 200 200 200 200 200 200 200 200', { body: refreshToken }),
  row('GET /me',                                        '200 200 200 200 200 200 200 200 200 401'),
  row('PATCH /me',                                      '200 200 200 200 200 200 200 200 200 401', { body: { name: 'Вера' } }),
  row('DELETE /me',                                     '422 200 200 200 200 200 200 200 422 401', { fresh: true }),

  row('GET /projects/:id/members',                      '200 403 403 403 403 403 403 404 404 401'),
  row('POST /projects/:id/members',                     '201 403 403 403 403 403 403 404 404 401', { body: invite }),
  row('PATCH /members/:id',                             '200 403 403 403 403 403 403 404 404 401', { on: 'member', body: { rights: { budget: 'edit' } } }),
  row('DELETE /members/:id',                            '200 403 403 403 403 403 403 404 404 401', { on: 'member' }),
  row('PUT /cards/:id/shares/:userId',                  '200 403 403 403 403 403 403 404 404 401', { on: 'task', params: cardOnly }),
  row('DELETE /cards/:id/shares/:userId',               '200 403 403 403 403 403 403 404 404 401', { on: 'request', params: cardOnly }),
];

export function makers({ world, studio }) {
  return {
    member: async () => ({ id: (await world.member(studio, 'staff')).membershipId }),
  };
}
