import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { deleteDocument, editDocument } from '@/hooks/useDocuments';
import { downloadDocument } from '@/hooks/useFiles';
import { MenuSheet } from '@/kit/MenuSheet';
import { showFailure } from '@/kit/showFailure';
import { openImport } from '../budgetFiles/openImport';

const SPREADSHEET = /\.(xlsx?|ods|csv)$/i;

export function DocumentMenu({ document, onEdit, onClose }) {
  const { t } = useTranslation();
  const { project, can } = useProject();
  const { clientVisible } = document;
  const actions = [
    {
      icon: 'download-outline',
      label: t('documents.download'),
      onPress: () => downloadDocument(document),
    },
    can('editBudget') &&
      SPREADSHEET.test(document.fileName) && {
        icon: 'calculator-outline',
        label: t('budgetFiles.fromDocument'),
        onPress: () => openImport(project, { document }),
      },
    {
      icon: clientVisible ? 'eye-off-outline' : 'eye-outline',
      label: t(clientVisible ? 'documents.hideFromClient' : 'documents.showToClient'),
      onPress: () => editDocument(document, { clientVisible: !clientVisible }).catch(showFailure),
    },
    { icon: 'create-outline', label: t('documents.edit'), onPress: onEdit },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      danger: true,
      onPress: () => deleteDocument(document),
    },
  ];
  return <MenuSheet title={document.fileName} actions={actions} onClose={onClose} />;
}
