import '@/config/crashReports';
import '@/locales';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { AlertHost } from '@/components/notifications/AlertHost';
import { AwaitedLink } from '@/components/page/AwaitedLink';
import { UserProvider, useUser } from '@/context/UserContext';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useProblemToasts } from '@/hooks/useProblemToasts';
import { useServiceWorker } from '@/hooks/useServiceWorker';
import { ConfirmHost } from '@/kit/Confirm';
import { usePrefetchedDrawer } from '@/kit/overlay/useDrawer';
import { ToastHost } from '@/kit/Toast';
import { stackOptions, useAppFonts } from '@/theme';

export { CrashScreen as ErrorBoundary } from '@/components/page/CrashScreen';

function Screens() {
  const user = useUser();
  const isReady = Boolean(user?.name);
  useLiveUpdates(user?.id);
  useProblemToasts();
  useServiceWorker();
  usePrefetchedDrawer();
  return (
    <>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={isReady}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="(team)" />
          <Stack.Screen name="(client)/client" />
        </Stack.Protected>
        <Stack.Protected guard={!isReady}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </Stack>
      <AwaitedLink isSignedIn={isReady} />
    </>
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
