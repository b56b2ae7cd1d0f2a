// One chunk for both routes. Metro moves code that two chunks share into the first load.
export { ExportScreen } from './ExportScreen';
export { ImportScreen } from './ImportScreen';
