import { Navigator, router, Slot, useSegments } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/page/Screen';
import { Unavailable } from '@/components/page/Unavailable';
import { sectionLink, sectionsFor, TEAM_SECTIONS } from '@/components/projects/projectLinks';
import { useProject } from '@/context/ProjectContext';
import { Header } from '@/kit/Header';
import { Pills } from '@/kit/Pills';

/** The section in the address, which stays the same while a screen is open above it. */
function useOpenSection() {
  const [group, section] = useSegments().slice(-2);
  const [open, setOpen] = useState(section);
  if (group === '(sections)' && section !== open) setOpen(section);
  return open;
}

function Sections() {
  const { t } = useTranslation();
  const { project, can } = useProject();
  const open = useOpenSection();
  const options = sectionsFor(project).map(({ name }) => ({
    value: name,
    label: t(`projects.section.${name}`),
  }));
  // After a link, the address names no section until the Slot has mounted once.
  const section = TEAM_SECTIONS.find(({ name }) => name === open);
  if (section && !can(section.needs)) return <Unavailable />;

  const settings = {
    icon: 'settings-outline',
    label: t('projects.settings'),
    onPress: () => router.push(sectionLink(project, 'settings')),
  };
  const header = (
    <>
      <Header
        fullWidth
        title={project.name}
        subtitle={t(`projects.phase.${project.currentPhase}`)}
        back="/"
        action={can('manageProject') && settings}
      />
      {options.length > 1 && (
        <Pills
          joined
          label={t('projects.sections')}
          options={options}
          value={open}
          onChange={(name) => router.replace(sectionLink(project, name))}
        />
      )}
    </>
  );

  return (
    <Screen header={header}>
      <Slot />
    </Screen>
  );
}

// The navigator outlives a refused section. If it went with the Slot, the address would fall back
// to an allowed section, which would mount the Slot on the refused one again, without end.
export default function SectionsLayout() {
  return (
    <Navigator>
      <Sections />
    </Navigator>
  );
}
