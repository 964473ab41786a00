import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cardFromSpeech } from '../src/board/dictation.js';
import { newCardSchema } from '../src/schemas/board.js';

// A bar marks where the title ends.
const SPOKEN = [
  'Order skirting for the hall by Friday|',
  'Order skirting for the hall by Friday|.',
  'Заказать плинтус|. Белый, до пятницы.',
  'Когда привезут плитку?| Спросить у прораба.',
  'Срочно!| Течёт кран.',
  'Купить клей|. 5 мешков.',
  'Заказать карниз 2.5 м в спальню|. Белый.',
  'Заказать карниз 2.5 м|. Белый.',
  'Заказать карниз 2,5 м. в спальню|',
  'Полка 40 см|. Дуб.',
  'Ламинат 12 кв. м|. Дуб.',
  'Оплатить 5 тыс. руб. за доставку|. Сегодня.',
  'Замер: г. Москва, ул. Ленина, д. 5, кв. 12|. Взять рулетку.',
  'Сдать до 15.01.2027 г|. Без переноса.',
  'Встреча у м. Сокол|. В десять.',
  'Позвонить А. С. Петрову|. Он ждёт.',
  'Позвонить А.С. Петрову|. Он ждёт.',
  'Взять плитку арт. 1234, т.е. Kerama|. Две коробки.',
  'Купить клей, затирку и т.д|. Список у Бориса.',
  'Заказать диван «Осло»|. «Берген» не подошёл.',
  'Call Mr. Smith about No. 5|. He is waiting.',
];

for (const marked of SPOKEN) {
  test(`the title of: ${marked}`, () => {
    const description = marked.replace('|', '');
    assert.deepEqual(cardFromSpeech(description), { title: marked.split('|')[0], description });
  });
}

test('a long sentence is cut at a word, and the description keeps it all', () => {
  const description = 'плинтус, '.repeat(30).trim();
  const title = `${'плинтус, '.repeat(14)}плинтус`;
  assert.deepEqual(cardFromSpeech(description), { title, description });

  const exact = `${'а'.repeat(70)} ${'б'.repeat(69)}`;
  assert.equal(cardFromSpeech(`${exact} ещё`).title, exact);
  assert.equal(cardFromSpeech('а'.repeat(200)).title, 'а'.repeat(140));
});

test('no word makes no card', () => {
  for (const silence of ['', ' \n', ' . ', '…?']) assert.equal(cardFromSpeech(silence), null);
});

test('whatever is said makes a card that can be saved', () => {
  const piece = fc.constantFrom('Плитка', 'ул', 'А', '2', '.', '?', '«', ' ', '. ', ', ', '-');
  const speech = fc.tuple(fc.array(piece), fc.integer({ min: 1, max: 1500 }));
  fc.assert(
    fc.property(speech, ([pieces, times]) => {
      const card = cardFromSpeech(pieces.join('').repeat(times));
      if (!card) return;
      assert.ok(newCardSchema.ru.safeParse(card).success);
      assert.ok(card.description.startsWith(card.title));
    }),
    { seed: 7 },
  );
});
