import { addDocument, deleteDocument, editDocument, loadDocuments } from '../services/documents.js';
import { nameOf } from '../services/members.js';

export const presentDocument = (project, document) => ({
  id: document._id,
  projectId: document.projectId,
  phaseKind: document.phaseKind,
  inChat: document.inChat,
  category: document.category,
  clientVisible: document.clientVisible,
  fileName: document.fileName,
  contentType: document.contentType,
  sizeBytes: document.sizeBytes,
  uploadedBy: document.uploadedBy,
  uploaderName: nameOf(project, document.uploadedBy),
  at: document.at,
});

export const list = async (call) => ({
  documents: (await loadDocuments(call)).map((document) => presentDocument(call.project, document)),
  revision: call.project.revisions.documents,
});

export const create = async (write) =>
  presentDocument(write.project, await addDocument(write, write.body));

export const edit = async (write) =>
  presentDocument(write.project, await editDocument(write, write.body));

export async function remove(write) {
  await deleteDocument(write);
  return { id: write.target._id };
}
