import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/kit/MenuSheet';

/** Asks which project to copy from. */
export function ProjectMenu({ projects, onPick, onClose }) {
  const { t } = useTranslation();
  const actions = projects.map((project) => ({
    icon: 'home-outline',
    label: project.name,
    onPress: () => onPick(project),
  }));
  return <MenuSheet title={t('schedule.likeProject')} actions={actions} onClose={onClose} />;
}
