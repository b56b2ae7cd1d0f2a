import { expect, test } from 'vitest';
import { likedGenresOf } from './pickScore';
import { whyLine } from './whyLine';

const knivesOut = { type: 'movie', genres: ['Comedy', 'Mystery'], rating: 7.9 };
const gave = (stars, name, ...genres) => ({ title: { type: 'movie', name, genres }, stars });

function why({ favouriteGenres = [], rated = [], includedWith = undefined }, card = knivesOut) {
  const likedGenres = likedGenresOf(favouriteGenres, rated);
  return whyLine(card, { favouriteGenres, likedGenres, rated, includedWith });
}

test('names the closest title whose stars counted', () => {
  const rated = [gave(5, 'Airplane!', 'Comedy'), gave(4, 'Clue', 'Comedy', 'Mystery')];
  expect(why({ favouriteGenres: ['Mystery', 'War'], rated })).toBe(
    'You gave Clue four stars, and you love mysteries.',
  );
});

test('of equally similar titles, names the one released closest to the pick', () => {
  const rated = ['1934', '2022'].map((year) => ({
    title: { ...knivesOut, name: `A film of ${year}`, year },
    stars: 5,
  }));
  expect(why({ rated }, { ...knivesOut, year: '2019' })).toContain('A film of 2022');
});

test('does not call a genre loved when only a rating earned its points', () => {
  expect(why({ rated: [gave(5, 'Airplane!', 'Comedy')] })).toBe(
    'You gave Airplane! five stars, and you’ve enjoyed comedy.',
  );
});

test('names no title that earned no points', () => {
  const rated = [gave(3, 'Clue', 'Comedy', 'Mystery'), gave(5, 'Alien', 'Horror')];
  expect(why({ rated, includedWith: 'Netflix' })).toBe(
    'It’s on your Netflix, and it’s rated 7.9 out of 10.',
  );
});

test('claims nothing for a title that scored nothing', () => {
  expect(why({}, { ...knivesOut, rating: undefined })).toBe('It fits your filters.');
});
