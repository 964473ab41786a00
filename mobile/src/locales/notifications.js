export default {
  ru: {
    title: 'Уведомления',
    emptyTitle: 'Пока ничего нового',
    emptyText: 'Здесь появятся сдвиги сроков, запросы и ответы клиентов.',
  },
  en: {
    title: 'Notifications',
    emptyTitle: 'Nothing new yet',
    emptyText: "Shifts, requests and clients' answers will appear here.",
  },
};
