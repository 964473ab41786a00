import { v4 } from 'uuid';

// Browsers hide crypto.randomUUID on plain HTTP, which is how a local network serves the app.
export const newId = () => v4();
