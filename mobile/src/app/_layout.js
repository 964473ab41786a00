import '@/config/crashReports';
import '@/locales';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ConfirmHost } from '@/components/Confirm';
import { AlertHost } from '@/components/notifications/AlertHost';
import { usePrefetchedDrawer } from '@/components/overlay/useDrawer';
import { ToastHost } from '@/components/Toast';
import { UserProvider, useUser } from '@/context/UserContext';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useServiceWorker } from '@/hooks/useServiceWorker';
import { stackOptions, useAppFonts } from '@/theme';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

function Screens() {
  const user = useUser();
  const isReady = Boolean(user?.name);
  useLiveUpdates(user?.id);
  useServiceWorker();
  usePrefetchedDrawer();
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Protected guard={isReady}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="(team)" />
        <Stack.Screen name="(client)" />
      </Stack.Protected>
      <Stack.Protected guard={!isReady}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  if (!useAppFonts()) return null;
  return (
    <UserProvider>
      <StatusBar style="dark" />
      <Screens />
      <AlertHost />
      <ToastHost />
      <ConfirmHost />
    </UserProvider>
  );
}
