import { CATEGORIES } from '@turnkey/domain/documents/files';
import { useProject } from '@/context/ProjectContext';

/** The categories in which this person could see a document. */
export function useCategories() {
  const { can } = useProject();
  return CATEGORIES.filter((category) => can('viewDocument', { category, clientVisible: true }));
}
