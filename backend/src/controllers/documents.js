import { isPicture } from '@turnkey/domain/documents/files';
import { storeUpload } from '../services/attachments.js';
import {
  addDocument,
  deleteDocument,
  eachDocument,
  editDocument,
  publishDocuments,
} from '../services/documents.js';
import { nameOf } from '../services/members.js';
import { streamedReply } from './jsonPieces.js';

export const presentDocument = (project, document) => ({
  id: document._id,
  projectId: document.projectId,
  phaseKind: document.phaseKind,
  inChat: document.inChat,
  cardId: document.cardId,
  category: document.category,
  clientVisible: document.clientVisible,
  fileName: document.fileName,
  contentType: document.contentType,
  sizeBytes: document.sizeBytes,
  isPicture: isPicture(document),
  width: document.width,
  height: document.height,
  uploadedBy: document.uploadedBy,
  uploaderName: nameOf(project, document.uploadedBy),
  at: document.at,
});

/** The files of a message or comment. Those missing were deleted, or are not the viewer's to read. */
export const presentFiles = (project, documents, ids) => ({
  attachments: documents.map((document) => presentDocument(project, document)),
  missingAttachments: ids.length - documents.length,
});

async function* listed(call) {
  for await (const document of eachDocument(call)) yield presentDocument(call.project, document);
}

export const list = (call) =>
  streamedReply({ documents: listed(call) }, { revision: call.project.revisions.documents });

export const create = async (write) =>
  presentDocument(write.project, await addDocument(write, write.body));

export const edit = async (write) =>
  presentDocument(write.project, await editDocument(write, write.body));

export const upload = async (write) => presentDocument(write.project, await storeUpload(write));

export const publish = async (write) => ({
  documents: (await publishDocuments(write, write.body)).map((document) =>
    presentDocument(write.project, document),
  ),
});

export async function remove(write) {
  await deleteDocument(write);
  return { id: write.target._id };
}
