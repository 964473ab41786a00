import { storeDocument, storeUpload, takeDocuments } from '../services/attachments.js';
import { attachToCard, detachFromCard } from '../services/cardFiles.js';
import { presentDocument } from './documents.js';
import { presentCard } from './presentCard.js';

const placeOf = ({ target }) => ({ cardId: target._id });

export const upload = async (write) =>
  presentDocument(write.project, await storeUpload(write, placeOf(write)));

export async function attach(write) {
  const documents = await takeDocuments(write, write.body.documentIds, placeOf(write));
  return presentCard(write, await attachToCard(write, documents));
}

export async function uploadAndAttach(write) {
  const document = await storeDocument(write, { ...write.body, ...placeOf(write) });
  await attachToCard(write, [document]);
  return presentDocument(write.project, document);
}

export const detach = async (write) =>
  presentCard(write, await detachFromCard(write, write.target, write.params.documentId));
