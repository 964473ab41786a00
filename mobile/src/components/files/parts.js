// One lazily loaded script for all that shows or picks files. What two scripts share is moved by Expo
// into the one that every first visit loads.
export { ChatView } from '../chat/ChatView';
export { DocumentsView } from '../documents/DocumentsView';
export { AttachButton } from './AttachButton';
export { Attachments } from './Attachments';
export { CardFiles } from './CardFiles';
export { PickedFiles } from './PickedFiles';
export { Picture } from './Picture';
export { UploadRow } from './UploadRow';
