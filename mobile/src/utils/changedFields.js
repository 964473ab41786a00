export { changedFields } from '@turnkey/domain/edits/builders';
