import { moscowDate } from '@turnkey/domain/dates';
import { minute } from '@/config/clock';
import { useStore } from '@/utils/useStore';

/** The server's time in milliseconds. It renders the component again once a minute. */
export const useNow = () => useStore(minute);

export const useToday = () => moscowDate(useNow());
