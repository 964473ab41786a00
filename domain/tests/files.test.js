import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkPickedFile } from '../src/documents/files.js';

function verdictOn(fileName, sizeBytes) {
  try {
    checkPickedFile({ fileName, sizeBytes });
    return 'sent';
  } catch (error) {
    return error.code;
  }
}

test('a device refuses only what the server would surely refuse', () => {
  for (const [name, size, expected] of [
    ['План.DWG', 104_857_600, 'sent'],
    ['План.dwg', 104_857_601, 'file_too_large'],
    ['План.dwg', 0, 'file_empty'],
    ['IMG_1.HEIC', undefined, 'sent'],
    ['Скан 12.05.2027', 1, 'sent'],
    ['logo.svg', 1, 'file_type'],
    ['Чертежи.7z', 1, 'file_type'],
  ]) {
    assert.equal(verdictOn(name, size), expected, name);
  }
});
