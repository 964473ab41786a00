import { useMutation } from '@tanstack/react-query';
import { api } from '@/config/api';
import { refreshParts } from '@/config/queryClient';
import { sendOnce } from '@/config/sendOnce';

/** Sends a client's `{ decision, answer, version }`. It is never queued, as the card may change. */
export const useDecision = ({ id, projectId, decisions }) =>
  useMutation({
    mutationFn(body) {
      // Every answer to one asking has the same key, so a retry is not a second answer.
      const key = [id, decisions.length, body.version].join(':');
      return sendOnce(key, (options) => api.post(`/cards/${id}/decision`, body, options));
    },
    onSuccess: () => refreshParts(projectId, ['board']),
    // A refusal means that the card on the screen is out of date.
    onError: () => void refreshParts(projectId, ['board']),
  });
