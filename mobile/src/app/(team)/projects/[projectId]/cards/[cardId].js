import { CardGate } from '@/components/card/CardGate';
import { CardPage } from '@/components/card/CardPage';

export default function CardScreen() {
  return <CardGate section="board" Page={CardPage} />;
}
