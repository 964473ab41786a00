import { session } from './session';

/** Calls `forget` whenever the signed-in user leaves or another takes their place. */
export function onUserChange(forget) {
  let userId = session.get()?.user.id;
  session.listen(() => {
    if (session.get()?.user.id === userId) return;
    userId = session.get()?.user.id;
    forget();
  });
}
