import sharp from 'sharp';
import { bedroom, hall, kitchen } from './rooms.js';
import { flatPlan, swatches } from './sheets.js';

const PAINTS = ['#a7b3a0', '#d3b5a2', '#9fadb8'];

const DRAWINGS = {
  'Спальня.jpg': () => bedroom(PAINTS[0]),
  'Спальня, тёплый вариант.jpg': () => bedroom(PAINTS[1]),
  'Выкрасы.jpg': () => swatches(PAINTS),
  'Кухня.jpg': kitchen,
  'Прихожая, светлый пол.jpg': () => hall('#d9d3c8'),
  'Прихожая, тёмный пол.jpg': () => hall('#4b4a49'),
  'Планировка.jpg': flatPlan,
};

const drawn = {};

/** The bytes of one of the demo's made-up pictures. */
export const drawPicture = (name) =>
  (drawn[name] ??= sharp(Buffer.from(DRAWINGS[name]())).jpeg({ quality: 90 }).toBuffer());
