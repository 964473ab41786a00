/** A project with a client and a foreman, who edits the board and has no budget. */
export async function newStudio(world) {
  const team = await world.ownerWithProject();
  const cards = `/projects/${team.project.id}/cards`;
  const add = (fields, author = team.owner) => author.post(cards, { title: 'Плитка', ...fields });
  return {
    ...team,
    cards,
    client: await world.member(team, 'client', {}, 'Ольга'),
    foreman: await world.member(team, 'staff', { board: 'edit' }),
    add,
    ask: (fields, author) => add({ type: 'question', column: 'waiting_client', ...fields }, author),
  };
}

export const move = (person, { id }, column) => person.post(`/cards/${id}/move`, { column });

export const comment = (person, { id }, fields) =>
  person.post(`/cards/${id}/comments`, { text: 'Когда?', ...fields });

export const feedOf = async (person) => (await person.get('/notifications')).notifications;
