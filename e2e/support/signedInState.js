/** The storage of a browser in which `person` has signed in, or nobody has if it is null. */
export async function signedInState(world, person) {
  if (!person) return { cookies: [], origins: [] };
  const session = { name: 'turnkey.session', value: JSON.stringify(await person.newSession()) };
  return { cookies: [], origins: [{ origin: world.url, localStorage: [session] }] };
}
