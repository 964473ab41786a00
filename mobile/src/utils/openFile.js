export { shareFile as openFile } from './saveFile';
