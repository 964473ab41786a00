import { i18n } from '@/locales';
import { newId } from '@/utils/newId';
import { createApiClient } from './apiClient';
import { clock } from './clock';
import { doubtConnection, isOnline } from './network';
import { serverUrl } from './serverUrl';
import { session } from './session';

/** Names this run of the app, so that the server does not tell it of its own writes. */
export const originId = newId();

export const api = createApiClient({
  baseURL: `${serverUrl}/api`,
  session,
  clock,
  i18n,
  originId,
  isOnline,
  onNoAnswer: doubtConnection,
});

export const fetchJson = async (path, options) => (await api.get(path, options)).data;
