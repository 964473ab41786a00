import { formatPhone } from '@/utils/formatPhone';

/** Until a person has signed in and given a name, their number stands for it. */
export const memberTitle = ({ name, phone }) => name ?? formatPhone(phone);
