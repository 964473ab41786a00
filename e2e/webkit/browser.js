// Debian's WebKit on a virtual screen. Playwright drives only its own build, so this speaks WebDriver.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect as baseExpect } from '@playwright/test';
import { freePort } from '../../backend/src/database/embedded.js';

const PATIENCE = { timeout: 60_000, intervals: [100] };

export const expect = baseExpect.configure(PATIENCE);

// Runs in the page. A user can press an element once it lies still and nothing covers it.
async function findReachable(selector, text) {
  const nextFrame = () => new Promise(requestAnimationFrame);
  for (const element of document.querySelectorAll(selector)) {
    if (!`${element.ariaLabel} ${element.textContent}`.includes(text)) continue;
    element.scrollIntoView({ block: 'nearest' });
    const before = element.getBoundingClientRect();
    await nextFrame().then(nextFrame);
    const { x, y, width, height } = element.getBoundingClientRect();
    const onTop = document.elementFromPoint(x + width / 2, y + height / 2);
    if (width > 0 && y === before.y && element.contains(onTop)) return element;
  }
  throw new Error(`No «${text}» in reach on ${location.pathname}:\n${document.body.innerText}`);
}

/** Starts a browser, and gives `onEnd` what stops it. */
export async function startWebKit(onEnd) {
  const stops = [];
  onEnd(async () => {
    for (const stop of stops.reverse()) await stop();
  });
  function start(program, args, options) {
    const child = spawn(program, args, options);
    stops.push(() => child.kill());
    return child;
  }

  const screen = start('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const DISPLAY = `:${String(await once(screen.stdout, 'data')).trim()}`;
  const port = await freePort();
  // A virtual screen has no graphics card.
  const env = { ...process.env, DISPLAY, GDK_BACKEND: 'x11', WEBKIT_DISABLE_COMPOSITING_MODE: '1' };
  start('WebKitWebDriver', [`--port=${port}`], { env, stdio: 'ignore' });

  async function call(method, path, body) {
    const signal = AbortSignal.timeout(PATIENCE.timeout);
    const reply = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: JSON.stringify(body),
      signal,
    });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }
  await expect(() => call('GET', '/status')).toPass(PATIENCE);
  const { sessionId } = await call('POST', '/session', { capabilities: {} });
  stops.push(() => call('DELETE', `/session/${sessionId}`).catch(console.error));

  const command = (path, body = {}) => call('POST', `/session/${sessionId}${path}`, body);
  const evaluate = (action, ...args) =>
    command('/execute/sync', { script: `return (${action})(...arguments)`, args });
  const actOn = (selector, text, action, body) =>
    expect(async () => {
      const [id] = Object.values(await evaluate(findReachable, selector, text));
      await command(`/element/${id}/${action}`, body);
    }).toPass(PATIENCE);

  await command('/window/rect', { width: 430, height: 900 });
  return {
    open: (url) => command('/url', { url }),
    press: (name) => actOn('[role=button]', name, 'click'),
    type: (label, text) => actOn('input, textarea', label, 'value', { text }),
    expectText: (text) =>
      expect.poll(() => evaluate(() => document.body.innerText)).toContain(text),
  };
}
