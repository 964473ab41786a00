export default {
  ru: {
    add: 'Добавить карточку: {{column}}',
    move: 'Переместить: {{title}}',
    noCards: 'Карточек нет',
    empty: {
      todo: 'Нажмите «+», чтобы добавить задачу, вопрос, согласование или счёт',
      in_progress: 'Взялись за дело? Удерживайте карточку и перетащите её сюда',
      waiting_client: 'Вопросы, согласования и счета из этой колонки увидит клиент',
      done: 'Здесь будет всё, что сделано',
    },
  },
  en: {
    add: 'Add a card: {{column}}',
    move: 'Move: {{title}}',
    noCards: 'No cards',
    empty: {
      todo: 'Press + to add a task, question, approval or invoice',
      in_progress: 'Hold a card and drag it here when you start on it',
      waiting_client: 'The client sees the questions, approvals and invoices in this column',
      done: 'Finished work goes here',
    },
  },
};
