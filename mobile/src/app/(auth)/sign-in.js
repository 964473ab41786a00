import { useState } from 'react';
import { Screen } from '@/components/page/Screen';
import { CodeForm } from '@/components/signIn/CodeForm';
import { NameForm } from '@/components/signIn/NameForm';
import { PhoneForm } from '@/components/signIn/PhoneForm';
import { Welcome } from '@/components/signIn/Welcome';
import { WaitingEdits } from '@/components/sync/WaitingEdits';
import { useUser } from '@/context/UserContext';
import { signOut } from '@/hooks/useAccount';

export default function SignInScreen() {
  const user = useUser();
  const [sent, setSent] = useState(null);
  const [isEnteringCode, setEnteringCode] = useState(false);

  function askForCode(phone, answer) {
    setSent({ phone, ...answer });
    setEnteringCode(true);
  }

  function startOver() {
    setEnteringCode(false);
    signOut();
  }

  return (
    <Screen scroll edges={['top', 'left', 'right', 'bottom']}>
      <Welcome>
        {!user && <WaitingEdits />}
        {user && <NameForm phone={user.phone} onChangePhone={startOver} />}
        {!user && !isEnteringCode && <PhoneForm phone={sent?.phone} onSent={askForCode} />}
        {!user && isEnteringCode && (
          <CodeForm {...sent} onSent={askForCode} onChangePhone={() => setEnteringCode(false)} />
        )}
      </Welcome>
    </Screen>
  );
}
