import { CardGate } from '@/components/card/CardGate';
import { RequestPage } from '@/components/client/RequestPage';

export default function RequestScreen() {
  return <CardGate section="requests" Page={RequestPage} />;
}
