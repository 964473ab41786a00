import { Stack } from 'expo-router';
import { stackOptions } from '@/theme';

/**
 * Gives each project a place of its own in the history. It must be the layout right above
 * `[projectId]`: the router tells two projects apart only in a route of exactly that name, and a
 * deep link only if the route is singular. Otherwise it opens one's screens inside the other.
 */
export function ProjectStack() {
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="[projectId]" dangerouslySingular />
    </Stack>
  );
}
