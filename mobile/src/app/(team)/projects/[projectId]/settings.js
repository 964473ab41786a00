import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Unavailable } from '@/components/page/Unavailable';
import { OwnerActions } from '@/components/projects/OwnerActions';
import { ProjectSettingsForm } from '@/components/projects/ProjectSettingsForm';
import { useProject } from '@/context/ProjectContext';
import { colors, space } from '@/theme';

export default function ProjectSettingsScreen() {
  const { project, can } = useProject();
  if (!can('manageProject')) return <Unavailable />;
  return (
    <ProjectSettingsForm project={project}>
      <View style={styles.apart}>
        <OwnerActions project={project} onDone={() => router.dismissTo('/')} />
      </View>
    </ProjectSettingsForm>
  );
}

const styles = StyleSheet.create({
  apart: {
    marginTop: space.lg,
    paddingTop: space.xxxl,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
