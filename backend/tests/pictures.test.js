import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { Document } from '../src/models/Document.js';
import { Thumbnail } from '../src/models/StoredFile.js';
import { canvas, follow, phonePhoto, upload } from './support/files.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile({ env: { PUBLIC_URL: 'https://turnkey.example' } });

const PLACE = 'Presnya';
const located = (picture) =>
  picture
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '55/1 45/1 0/1', GPSMapDatum: PLACE } })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${PLACE}</x:xmpmeta>`);

async function setUp() {
  const { owner, project } = await world.ownerWithProject();
  const to = (place) => (bytes) =>
    upload(owner, `/projects/${project.id}/${place}`, { name: 'Фото', bytes });
  const linkTo = ({ id }, size) => owner.try.get(`/documents/${id}/download`).query({ size });
  async function read(document, size) {
    const { url, path } = (await linkTo(document, size)).body;
    assert.equal(url, `https://turnkey.example${path}`);
    return (await follow(world.url + path).responseType('blob')).body;
  }
  return { toChat: to('messages/attachments'), toDocuments: to('documents'), linkTo, read };
}

async function sizeOf(bytes) {
  const { width, height } = await sharp(bytes).metadata();
  return [width, height];
}

for (const format of ['jpeg', 'png', 'webp']) {
  test(`an attached ${format} loses its location and nothing else, and a document keeps its bytes`, async () => {
    const { toChat, toDocuments, read } = await setUp();
    const bytes = await located(canvas(1280, 960)).toFormat(format).toBuffer();
    assert.ok(bytes.includes(PLACE));
    assert.deepEqual(await read(await toDocuments(bytes)), bytes);

    const sent = await toChat(bytes);
    const stored = await read(sent);
    assert.ok(!stored.includes(PLACE));
    assert.equal(stored.length, sent.sizeBytes);
    const { orientation, icc, xmp } = await sharp(stored).metadata();
    assert.deepEqual([orientation, icc, xmp], [6, (await sharp(bytes).metadata()).icc, undefined]);
    assert.ok((await sharp(stored).raw().toBuffer()).equals(await sharp(bytes).raw().toBuffer()));

    assert.deepEqual([sent.width, sent.height], [960, 1280]);
    assert.deepEqual(await sizeOf(await read(sent, 'thumb')), [480, 640]);
  });
}

test("the video that a phone appends to a photo goes with the photo's location", async () => {
  const { toChat, read } = await setUp();
  const photo = await located(canvas(64, 48)).jpeg({ progressive: true }).toBuffer();
  const sent = await toChat(Buffer.concat([photo, Buffer.from(`ftypmp42 ©xyz ${PLACE}`)]));
  assert.ok(sent.isPicture);
  assert.ok(!(await read(sent)).includes(PLACE));
});

test("a phone photo's thumbnail is under 50 kB", async () => {
  const { toChat, read } = await setUp();
  const sent = await toChat(await phonePhoto());
  assert.ok(sent.sizeBytes > 2_000_000);
  assert.ok((await read(sent, 'thumb')).length < 50_000);
  assert.deepEqual(await sizeOf(await read(sent, 'large')), [2048, 1536]);
});

test('a picture from before thumbnails gets its own, once', async (t) => {
  const { toDocuments, read } = await setUp();
  const sent = await toDocuments(await canvas(1280, 960).png().toBuffer());
  await Document.updateOne({ _id: sent.id }, { $unset: { isPicture: 1, width: 1, height: 1 } });
  await Thumbnail.deleteMany({});
  const keep = t.mock.method(Thumbnail, 'updateOne');
  const copies = await Promise.all([1, 2, 3].map(() => read(sent, 'thumb')));
  assert.deepEqual(await sizeOf(copies[2]), [640, 480]);
  assert.equal(keep.mock.callCount(), 1);
});

test('a picture that is damaged, or too large to decode, stays a file without its location', async () => {
  const { toChat, linkTo, read } = await setUp();
  const whole = await located(canvas(1280, 960)).jpeg().toBuffer();
  for (const bytes of [
    whole.subarray(0, -3000),
    await canvas(10_001, 10_000).jpeg({ optimiseCoding: false }).toBuffer(),
    await canvas(7000, 7000).jpeg({ progressive: true }).toBuffer(),
  ]) {
    const sent = await toChat(bytes);
    assert.equal(sent.isPicture, false);
    await assertRefused(linkTo(sent, 'thumb'), 404, 'no_thumbnail');
    assert.ok(!(await read(sent)).includes(PLACE));
  }
});
