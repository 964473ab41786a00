// Every screen and main sheet, by who visits it. A stop is `{ route, sees }`: a file of
// mobile/src/app, and the key of a text that shows the screen is ready. `card` picks the card in
// the address, `first` is done once on arrival, and `sheets` gives the buttons that open each sheet.
// A button is named by a key, or by users' words in a RegExp.
import { readFileSync } from 'node:fs';
import { pick } from './files.js';

const TEAM = '(team)/projects/[projectId]';
const SECTION = `${TEAM}/(sections)`;
const CLIENT = '(client)/client/[projectId]';
const ESTIMATE = new URL('../../backend/tests/fixtures/estimates/disagrees.csv', import.meta.url);

const invoice = ({ type, column }) => type === 'invoice' && column === 'waiting_client';
const discussed = ({ title }) => title.includes('розетки');

async function askForCode({ world, visit, fill, press }) {
  visit.phone = world.newPhone();
  await fill('signIn.phone', visit.phone);
  await press('signIn.getCode');
}

const enterCode = ({ world, visit, fill }) => fill('signIn.code', world.lastCode(visit.phone));

const pickEstimate = ({ page, button }) =>
  pick(page, button('budgetFiles.pick'), { 'Смета.csv': readFileSync(ESTIMATE) });

/** Someone deletes a card while a comment on it waits for the connection. */
async function loseComment({ page, visitor: { person, projectId }, words, fill, press }) {
  const { id } = await person.post(`/projects/${projectId}/cards`, { title: 'Плинтус' });
  await page.goto(`/projects/${projectId}/cards/${id}`);
  await fill('card.comment', 'Белый, высотой 80 мм');
  await page.context().setOffline(true);
  await press('card.send');
  await page.getByText(words('common.pending')).first().waitFor();
  await person.delete(`/cards/${id}`);
  await page.context().setOffline(false);
  await press('sync.notSentCount');
}

const at = (route, sees, more) => ({ route, sees, ...more });

export const STOPS = {
  guest: [
    at('(auth)/sign-in', 'signIn.getCode'),
    at('(auth)/sign-in', 'signIn.changePhone', { name: 'code', first: askForCode }),
    at('(auth)/sign-in', 'signIn.introduce', { name: 'name', first: enterCode }),
  ],
  owner: [
    at('(tabs)/index', 'projects.phase.renovation'),
    at('(tabs)/notifications', 'notifications.kind.approved'),
    at('(tabs)/profile', 'profile.signOut'),
    at('(team)/delete-account', 'account.ownedText'),
    at('(team)/today', 'projects.dueToday'),
    at('(team)/projects/new', 'projects.create', { sheets: { like: ['schedule.likeProject'] } }),
    at(`${SECTION}/board`, 'card.column.todo', {
      sheets: { new: ['board.add'], move: ['board.move'], voice: ['voice.dictate'] },
    }),
    at(`${TEAM}/cards/[cardId]`, 'card.comments', {
      card: discussed,
      sheets: {
        edit: ['common.edit'],
        share: ['people.share.sharedWith'],
        delete: ['card.delete'],
      },
    }),
    at(`${SECTION}/schedule`, 'projects.keyHandover', {
      sheets: {
        menu: [/^Стяжка и плитка/],
        shift: [/^Стяжка и плитка/, 'schedule.shift'],
      },
    }),
    at(`${TEAM}/plan`, 'schedule.plan.days'),
    at(`${SECTION}/budget`, 'budget.grandTotal', {
      sheets: {
        menu: ['budget.menu'],
        changes: [/Что изменилось|What changed/],
        line: ['budget.itemMenu', 'common.edit'],
        expenses: ['budget.itemMenu', 'budget.expenses'],
      },
    }),
    at(`${TEAM}/budget-history`, 'budgetHistory.kinds.item_edited'),
    at(`${TEAM}/budget-import`, 'budgetFiles.pick'),
    at(`${TEAM}/budget-import`, 'budgetFiles.add', {
      name: 'preview',
      first: pickEstimate,
      sheets: { columns: ['budgetFiles.editColumns'] },
    }),
    at(`${SECTION}/documents`, 'documents.teamOnly', { sheets: { menu: ['documents.actions'] } }),
    at(`${SECTION}/chat`, 'projects.phase.renovation', {
      sheets: { viewer: [/^Выкрасы/], documents: ['documents.attach', 'documents.from.project'] },
    }),
    at(`${SECTION}/people`, 'people.staff.title', {
      sheets: { invite: ['people.staff.invite'], member: [/^Борис/] },
    }),
    at(`${TEAM}/settings`, 'account.transfer', {
      sheets: { transfer: ['account.transfer'], delete: ['account.deleteProject'] },
    }),
  ],
  fitter: [at(`${TEAM}/index`, 'card.column.in_progress')],
  client: [
    at(`${CLIENT}/index`, 'client.awaitsYou'),
    at(`${CLIENT}/requests`, 'card.type.invoice'),
    at(`${CLIENT}/cards/[cardId]`, 'card.comments', {
      card: ({ type, column }) => type === 'approval' && column === 'waiting_client',
      sheets: { approve: ['client.decide.approved'] },
    }),
    at(`${CLIENT}/schedule`, 'projects.keyHandover'),
    at(`${CLIENT}/budget`, 'budget.grandTotal'),
    at(`${CLIENT}/documents`, 'documents.category.certificate'),
    at(`${CLIENT}/chat`, 'projects.phase.renovation'),
    at('(tabs)/notifications', 'notifications.kind.payment_needed'),
  ],
  newcomer: [
    at('(tabs)/index', 'projects.firstTitle'),
    at('(team)/delete-account', 'account.whatGoes'),
    at('+not-found', 'common.unavailableTitle'),
  ],
  beginner: [
    at(`${SECTION}/schedule`, 'schedule.emptyTitle'),
    at(`${TEAM}/plan`, 'schedule.plan.emptyTitle'),
    at(`${SECTION}/board`, 'board.empty.todo'),
    at(`${SECTION}/budget`, 'budget.emptyTitle'),
    at(`${SECTION}/documents`, 'documents.none'),
    at(`${SECTION}/chat`, 'chat.none'),
    at(`${SECTION}/people`, 'people.client.empty'),
    at('(team)/not-sent', 'sync.dismiss', { first: loseComment }),
  ],
  'extreme owner': [
    at('(tabs)/index', 'projects.paused'),
    at(`${SECTION}/board`, 'card.column.todo'),
    at(`${TEAM}/cards/[cardId]`, 'card.clientReads', { card: invoice }),
    at(`${SECTION}/schedule`, 'schedule.resume'),
    at(`${TEAM}/plan`, 'schedule.plan.fixed'),
    at(`${SECTION}/budget`, 'budget.grandTotal', {
      sheets: { expenses: ['budget.itemMenu', 'budget.expenses'] },
    }),
    at(`${TEAM}/budget-history`, 'budgetHistory.kinds.expense_added'),
    at(`${SECTION}/people`, 'people.status.pending'),
  ],
  'extreme client': [
    at(`${CLIENT}/index`, 'client.awaitsYou'),
    at(`${CLIENT}/cards/[cardId]`, 'client.decide.paid', { card: invoice }),
    at(`${CLIENT}/chat`, 'projects.phase.design'),
  ],
};
