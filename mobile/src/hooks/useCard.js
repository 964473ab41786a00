import { amountOf, asksAgain, sendsToClient } from '@turnkey/domain/board/cards';
import { requireSendable } from '@turnkey/domain/board/requests';
import { formatMoney } from '@turnkey/domain/money';
import { attachmentsSeenBy } from '@turnkey/domain/rights';
import { queryClient } from '@/config/queryClient';
import { confirm } from '@/kit/Confirm';
import { showFailure } from '@/kit/showFailure';
import { i18n } from '@/locales';
import { submitEdit } from '@/sync';
import { isUnsentFile } from '@/sync/uploads/held';
import { authorLabel } from '@/utils/authorName';
import { projectQuery } from './useProjects';

const submitOn = (kind, card, typed) => submitEdit(kind, card.projectId, card, typed);

// These three reject with a Refusal, for a form to show.
export const createCard = (project, typed) => submitEdit('createCard', project.id, project, typed);
export const addComment = (card, typed) => submitOn('addComment', card, typed);

/**
 * Saves a card's form, and resolves to the card. `opened` is NEW_CARD for one to add to `column`.
 * The files are queued before whatever sends the card to the client, which then waits for them.
 */
export async function saveCard(project, opened, { column, files, ...typed }) {
  const attach = (card) =>
    files.length > 0 && submitOn('attachToCard', card, { files }).catch(showFailure);
  if (opened.id) {
    await attach(opened);
    await submitOn('editCard', opened, typed);
    return { ...opened, ...typed };
  }
  const goesLater = files.length > 0 && sendsToClient(opened, { ...typed, column });
  const made = await createCard(project, goesLater ? typed : { ...typed, column });
  const card = { ...opened, ...made, projectId: project.id };
  await attach(card);
  if (goesLater) await submitOn('moveCard', card, { column }).catch(showFailure);
  return card;
}

const inLines = (...lines) => lines.filter(Boolean).join('\n');

/** A card in one line: its title and any sum. */
export function cardSubject(card) {
  const title = i18n.t('card.quoted', { title: card.title });
  return amountOf(card) ? `${title}, ${formatMoney(card.amount, i18n.language)}` : title;
}

function confirmSending(card, isAgain) {
  const { attachments = [] } = card;
  const shown = attachmentsSeenBy({ role: 'client' }, card);
  const goes = (file) => isUnsentFile(file) || shown.includes(file);
  const list = (key, files) =>
    files.length > 0 && i18n.t(key, { names: files.map(({ fileName }) => fileName).join(', ') });
  return confirm({
    title: i18n.t(isAgain ? 'card.askAgainTitle' : 'card.askTitle'),
    text: inLines(
      cardSubject(card),
      list('card.withFiles', attachments.filter(goes)),
      list(
        'card.withoutFiles',
        attachments.filter((file) => !goes(file)),
      ),
      `\n${i18n.t(isAgain ? 'card.askAgainText' : 'card.askText')}`,
    ),
    confirmLabel: i18n.t(isAgain ? 'card.askAgain' : 'card.ask'),
  });
}

/** Asks what has to be asked before a move, or says why it cannot be. Resolves to whether to make it. */
export async function confirmMove(card, column) {
  const { queryKey, initialData } = projectQuery(card.projectId);
  const project = queryClient.getQueryData(queryKey) ?? initialData();
  const moved = { ...card, column };
  try {
    if (project) requireSendable(project, card, moved);
  } catch (refusal) {
    showFailure(refusal);
    return false;
  }
  const isAgain = asksAgain(card, column);
  const isSent = sendsToClient(card, { column }) && project?.hasClient !== false;
  return isAgain || isSent ? confirmSending(card, isAgain) : true;
}

/** Asks first, and resolves to whether the card is gone. */
export async function deleteCard(card) {
  const last = card.decisions.at(-1);
  const decision =
    last &&
    i18n.t('card.deleteDecision', {
      decision: i18n.t(`card.decision.${last.decision}`),
      name: authorLabel(last.authorName),
    });
  const agreed = await confirm({
    title: i18n.t('card.deleteTitle'),
    text: inLines(i18n.t('card.deleteText', { title: card.title }), decision),
    confirmLabel: i18n.t('common.delete'),
    danger: true,
  });
  return agreed && Boolean(await submitOn('deleteCard', card).catch(showFailure));
}
