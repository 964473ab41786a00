import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { useResource } from '@/hooks/useResource';
import { EmptyState } from '@/kit/EmptyState';
import { Sheet } from '@/kit/Sheet';
import { Tappable } from '@/kit/Tappable';
import { isUnsentFile } from '@/sync/uploads/held';
import { QueryState } from '../page/QueryState';
import { FileLabel } from './FileLabel';

/** Picks one of the project's documents. It keeps its own rules, so each says who sees it. */
export function DocumentChoice({ except, onChoose, onClose }) {
  const { t } = useTranslation();
  const { project, viewer } = useProject();
  const query = useResource('documents', project.id);
  const offered = (query.data?.documents ?? []).filter(
    (document) => !isUnsentFile(document) && !except.some(({ id }) => id === document.id),
  );
  const readersOf = ({ clientVisible }) =>
    viewer.role !== 'client' && t(clientVisible ? 'documents.clientSees' : 'documents.teamOnly');

  function choose(document) {
    onClose();
    onChoose(document);
  }

  return (
    <Sheet title={t('documents.from.project')} onClose={onClose}>
      <QueryState query={query}>
        {() =>
          offered.map((document) => (
            <Tappable key={document.id} onPress={() => choose(document)}>
              <FileLabel file={document} note={readersOf(document)} />
            </Tappable>
          ))
        }
      </QueryState>
      {query.data && offered.length === 0 && (
        <EmptyState icon="folder-open-outline" title={t('documents.noneToAttach')} />
      )}
    </Sheet>
  );
}
