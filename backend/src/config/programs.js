// The start-up scripts import this file before the install, so it may use only Node's own modules.
import fs from 'node:fs';
import path from 'node:path';

export function isProgram(file) {
  try {
    fs.accessSync(file, fs.constants.X_OK);
    return fs.statSync(file).isFile();
  } catch {
    return false;
  }
}

/** The named program in the first of the folders that has it. */
export function findProgramIn(folders, name) {
  const fileName = process.platform === 'win32' ? `${name}.exe` : name;
  return folders.map((folder) => path.resolve(folder, fileName)).find(isProgram);
}

export function findOnPath(name) {
  return findProgramIn((process.env.PATH ?? '').split(path.delimiter).filter(Boolean), name);
}
