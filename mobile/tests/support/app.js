import { configure, render, screen, userEvent } from '@testing-library/react-native';
import axios from 'axios';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { serverUrl } from '@/config/serverUrl';
import { session } from '@/config/session';

configure({ asyncUtilTimeout: 60_000 });

// Compiled now, since on a cold cache doing so in mid-test outlasts the app's own timeouts.
const screens = getMockContext('./src/app');
screens.keys().forEach((file) => screens(file));

export const askServer = async (...question) =>
  (await axios.get(`${process.env.TEST_DOOR_URL}/${question.map(encodeURIComponent).join('/')}`))
    .data;

/** A new person on the real server. `person.post(path, body)` and the like give the reply's body. */
export async function newPerson(name = 'Анна') {
  const signedIn = await askServer('session', name);
  const headers = { Authorization: `Bearer ${signedIn.accessToken}` };
  const call = (method) => async (path, data) =>
    (await axios({ method, url: `${serverUrl}/api${path}`, data, headers })).data;
  const methods = ['get', 'post', 'patch', 'put', 'delete'].map((method) => [method, call(method)]);
  return { ...signedIn.user, session: signedIn, ...Object.fromEntries(methods) };
}

/** The server's clock starts on Monday 11 January 2027, as this project does. */
export async function ownerWithProject() {
  const owner = await newPerson();
  const details = { name: 'Квартира', designStartDate: '2027-01-11' };
  return { owner, project: await owner.post('/projects', details) };
}

/** Renders the whole app at an address, signed in unless `person` is null. */
export function openApp(person, path = '/') {
  session.set(person?.session ?? null);
  render(<ExpoRoot context={screens} location={path} />);
}

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

export const fill = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);
