import { lazy } from 'react';

const lazySection = (name) => lazy(async () => ({ default: (await import('./sections'))[name] }));

export const ChatView = lazySection('ChatView');
export const DocumentsView = lazySection('DocumentsView');
