import { button, expect } from './fixtures.js';

export const stage = (page, name) => page.getByTestId('stage').filter({ hasText: name });
export const handover = (page) => page.getByTestId('handover');
export const sheet = (page) => page.getByRole('dialog');
export const pathOf = (project) => `/projects/${project.id}/schedule`;

export async function save(page, title) {
  await button(sheet(page), title).last().click();
  await expect(sheet(page)).toHaveCount(0);
}

export async function withTwoStages(world, fields) {
  const { owner, project } = await world.ownerWithProject(fields);
  const { stages } = await owner.post(`/projects/${project.id}/stages/batch`, {
    stages: [
      { name: 'Замер', durationDays: 5 },
      { name: 'Планировка', durationDays: 3 },
    ],
  });
  return { owner, project, stages };
}
