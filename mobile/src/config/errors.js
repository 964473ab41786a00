import { Refusal } from '@turnkey/domain/errors';
import { i18n } from '@/locales';
import { ApiError } from './apiClient';

/** What to tell the user. Anything but a refusal or a failed call is a bug, and is thrown on. */
export function messageOf(error) {
  if (error instanceof ApiError) return error.message;
  if (!(error instanceof Refusal)) throw error;
  return i18n.t(`errors.${error.code}`, {
    count: error.params?.count,
    replace: error.params ?? {},
  });
}

/** The device's file system fails with errors of its own, which `fallback` puts into words. */
export const fileFailure = (error, fallback) =>
  error instanceof ApiError || error instanceof Refusal ? messageOf(error) : i18n.t(fallback);
