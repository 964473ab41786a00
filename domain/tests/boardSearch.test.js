import assert from 'node:assert/strict';
import test from 'node:test';
import { NEW_CARD } from '../src/board/cards.js';
import { countHighlights, highlightReasons } from '../src/board/highlight.js';
import { cardMatcher, isSearching, NO_SEARCH } from '../src/board/search.js';

const now = Date.parse('2027-01-13T00:00:00+03:00');
const waiting = { column: 'waiting_client', waitingSince: '2027-01-10T00:00:00+03:00' };
const cards = [
  { title: 'Тёплый пол', description: 'Плитка\n60×120 (матовая)', phaseKind: 'design' },
  {
    title: 'Счёт за пол',
    assigneeId: 'me',
    dueDate: '2027-01-12',
    phaseKind: 'design',
    ...waiting,
  },
  { title: 'Фасады', phaseKind: 'renovation', ...waiting },
  { title: 'Не отправлена', assigneeId: 'me' },
].map((fields) => ({ ...NEW_CARD, ...fields }));

test('a card is found by every word, in its title or description, and by every filter', () => {
  const context = { userId: 'me', now, currentPhase: 'renovation' };
  for (const [search, found] of [
    [{ query: ' ПОЛ ' }, [0, 1]],
    [{ query: '60*120\u00a0теплый'.normalize('NFD') }, [0]],
    [{ query: '(мат' }, [0]],
    [{ query: 'полплитка' }, []],
    [{ mine: true }, [1, 3]],
    [{ attention: true }, [1, 2]],
    [{ phase: 'renovation' }, [2, 3]],
    [{ query: 'пол', mine: true, attention: true, phase: 'design' }, [1]],
  ]) {
    const matches = cardMatcher({ ...NO_SEARCH, ...search }, context);
    assert.deepEqual(
      [...cards.keys()].filter((at) => matches(cards[at])),
      found,
      JSON.stringify(search),
    );
  }
  assert.equal(isSearching({ ...NO_SEARCH, query: '  ' }), false);
});

test('a card that is overdue and waiting gives both reasons, and counts once, as red', () => {
  assert.deepEqual(highlightReasons(cards[1], now), [
    { highlight: 'overdue', days: 1 },
    { highlight: 'client_wait', days: 3 },
  ]);
  assert.deepEqual(highlightReasons(cards[1], now - 1), [{ highlight: 'client_wait', days: 2 }]);
  assert.deepEqual(countHighlights(cards, now), { overdue: 1, client_wait: 1 });
});
