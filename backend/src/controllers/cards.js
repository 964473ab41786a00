import { createCard, deleteCard, editCard, moveCard } from '../services/cards.js';
import { decideOnCard } from '../services/decisions.js';
import { presentCard } from './presentCard.js';

export const show = (call) => presentCard(call, call.target);
export const create = async (write) => presentCard(write, await createCard(write, write.body));
export const edit = async (write) => presentCard(write, await editCard(write, write.body));
export const move = async (write) => presentCard(write, await moveCard(write, write.body));
export const decide = async (write) => presentCard(write, await decideOnCard(write, write.body));

export async function remove(write) {
  await deleteCard(write);
  return { id: write.target._id };
}
