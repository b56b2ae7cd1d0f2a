import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

const joinLines = (...lines: string[]) => `${lines.join('\n')}\n`;

/** Each row is "date,name,year,uri". */
export const createFilmsCsv = (...rows: string[]) =>
  joinLines('Date,Name,Year,Letterboxd URI', ...rows);

/** Each row is "date,name,year,uri,rating". */
export const createRatingsCsv = (...rows: string[]) =>
  joinLines('Date,Name,Year,Letterboxd URI,Rating', ...rows);

/** Each row is "date,name,year,uri,rating,rewatch,tags,watched date". */
export const createDiaryCsv = (...rows: string[]) =>
  joinLines('Date,Name,Year,Letterboxd URI,Rating,Rewatch,Tags,Watched Date', ...rows);

/** Each film is "name,year". */
export const createListCsv = (listName: string, ...films: string[]) =>
  joinLines(
    'Letterboxd list export v7',
    'Date,Name,Tags,URL,Description',
    `2021-05-01,${listName},,https://boxd.it/l,"Two lines,\nof description"`,
    '',
    'Position,Name,Year,URL,Description',
    ...films.map((film, index) => `${index + 1},${film},https://boxd.it/f,`),
  );

/** Each row is "id,score,date,name,type,year". */
export const createImdbRatingsCsv = (...rows: string[]) =>
  joinLines('Const,Your Rating,Date Rated,Title,Title Type,Year', ...rows);

export const createZip = (members: Record<string, string>) =>
  zipSync(mapValues(members, (text) => strToU8(text)));
