import { newBudget } from '../../backend/tests/support/budget.js';
import { button, expect, field, test } from '../support/fixtures.js';

async function kitchen(world) {
  const budget = await newBudget(world);
  const section = await budget.addSection();
  const tile = await budget.addItem(section, { unitPrice: '60000' });
  const glue = await budget.addItem(section, { name: 'Клей', unitPrice: '5000' });
  await budget.addItem(section, { name: 'Укладка', unitPrice: '35000' });
  return { ...budget, tile, glue, client: await world.member(budget, 'client') };
}

test('the owner agrees the budget, and the client sees why it has grown', async ({
  world,
  open,
}) => {
  const { owner, client, project, path, spend, tile, glue } = await kitchen(world);
  const page = await open(owner, path);
  await button(page, 'Согласовать').click();
  await expect(page.getByText('Согласовать бюджет на 100 000,00 ₽?')).toBeVisible();
  await button(page, 'Согласовать').last().click();
  await expect(page.getByTestId('agreed')).toContainText('Итог не изменился');
  await button(page, /^Плитка/).click();
  await field(page, 'Цена, ₽').fill('75000');
  await button(page, 'Сохранить').click();
  await owner.delete(`/budget/items/${glue.id}`);
  await spend(tile, '700');
  await expect(page.getByTestId('agreed')).toContainText('+10 000,00 ₽');

  const home = await open(client, `/client/${project.id}`);
  await expect(home.getByTestId('home-budget')).toContainText('Осталось в бюджете 109 300,00 ₽');
  for (const each of [page, home]) {
    await expect(each.getByTestId('agreed')).toContainText(/100\s000,00.*110\s000,00/);
    await each.getByTestId('agreed').click();
    await expect(each.getByTestId('agreed-change')).toHaveText([
      /^Плитка\+15\s000,00/,
      /^Клей−5\s000,00/,
    ]);
    await button(each, 'Закрыть').click();
  }
  await expect(home.getByTestId('budget-item').first()).toContainText('Потрачено 700,00 ₽');

  await home.goto('/notifications');
  await home.getByText('Бюджет изменился после согласования').click();
  await expect(home.getByTestId('agreed-change')).toHaveCount(2);
});

test('a paid invoice is recorded from its notification, and the rest from the budget', async ({
  world,
  open,
}) => {
  const { owner, client, path, read, paidInvoice } = await kitchen(world);
  await paidInvoice(client, '65000');
  const page = await open(owner, '/notifications');
  await button(page, 'Записать в расходы').click();
  await expect(field(page, 'Сумма, ₽')).toHaveValue('65000');
  await field(page, 'На какую позицию').fill('плит');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(1);
  await page.getByRole('radio', { name: /^Плитка/ }).click();
  await field(page, 'Сумма, ₽').fill('65001');
  await button(page, 'Записать расход').click();
  await expect(page.getByText('можно записать ещё 65 000,00 ₽')).toBeVisible();
  await field(page, 'Сумма, ₽').fill('60000');
  await button(page, 'Записать расход').click();
  await expect(field(page, 'Сумма, ₽')).toHaveValue('5000');
  await button(page, 'Закрыть').click();
  await expect(page.getByTestId('invoice-record')).toContainText('Записано в расходы60 000,00 ₽');

  await page.goto(path);
  await expect(page.getByText('в расходы не записано: 5 000,00 ₽')).toBeVisible();
  await button(page, 'Записать в расходы').click();
  await page.getByRole('radio', { name: /^Клей/ }).click();
  await button(page, 'Записать расход').click();
  await expect(page.getByText('в расходы не записано')).toHaveCount(0);
  await expect.poll(() => read()).toMatchObject({ spent: '65000.00', leftToPay: '35000.00' });

  await paidInvoice(client, '1000');
  await page.goto('/notifications');
  await expect(page.getByTestId('notification')).toHaveCount(2);
  await button(page, 'Записать в расходы').click();
  await page.getByRole('radio', { name: /^Клей/ }).click();
  await button(page, 'Записать расход').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goBack();
  await expect(page.getByTestId('notification').first()).toBeVisible();
  await expect(button(page, 'Записать в расходы')).toHaveCount(0);
});
