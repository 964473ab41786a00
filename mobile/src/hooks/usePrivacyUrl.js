import { useQuery } from '@tanstack/react-query';
import { fetchJson } from '@/config/api';

/** The address of the operator's privacy policy, once it is known, if they have one. */
export const usePrivacyUrl = () =>
  useQuery({ queryKey: ['privacy'], queryFn: () => fetchJson('/auth/privacy') }).data?.url;
