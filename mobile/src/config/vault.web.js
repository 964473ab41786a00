const KEY = 'turnkey.session';

/** Where the sign-in is kept. All tabs share it, and `watch` reports another tab's change. */
export const vault = {
  read: () => localStorage.getItem(KEY),
  write: (text) => (text ? localStorage.setItem(KEY, text) : localStorage.removeItem(KEY)),
  watch: (onChange) =>
    window.addEventListener('storage', ({ key }) => (key === KEY || key === null) && onChange()),
};
