import { readFileSync } from 'node:fs';
import texts from '@turnkey/domain/messages/estimate';
import { previewEstimate } from '../../src/services/estimates/file.js';

export const HEADER = 'Наименование;Ед.;Кол-во;Цена;Сумма';

export const estimateFixture = (name) =>
  readFileSync(new URL(`../fixtures/estimates/${name}`, import.meta.url));

/** Reads a file as a worker does, with no server. */
export const previewOf = (content, options) =>
  previewEstimate(Buffer.from(content), { names: texts.ru.estimate_names, ...options });
