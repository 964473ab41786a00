/** `+79161234567` as `+7 916 123-45-67`. Other countries' numbers stay as they are. */
export const formatPhone = (phone) =>
  phone.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7\u00a0$1\u00a0$2-$3-$4');
