// One lazily loaded script for both sections. What two scripts share is moved by Expo into the one
// that every first visit loads.
export { ChatView } from '../chat/ChatView';
export { DocumentsView } from '../documents/DocumentsView';
