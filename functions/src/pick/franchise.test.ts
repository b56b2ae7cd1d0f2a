import { expect, test } from 'vitest';
import { getFranchiseKey, hasFranchiseKey } from './franchise';

test.each([
  ['The Godfather', 'The Godfather Part II'],
  ['Toy Story 3', 'Toy Story'],
  ['Rocky IV', 'Rocky'],
  ['Aliens', 'Alien: Covenant'],
  ['The Dark Knight', 'The Dark Knight Rises'],
  ['Harry Potter and the Goblet of Fire', 'Harry Potter and the Chamber of Secrets'],
])('%s is in the same franchise as %s', (name, otherName) => {
  expect(hasFranchiseKey(otherName, getFranchiseKey(name))).toBe(true);
});

test.each([
  ['Heat', 'The Heat'],
  ['Heat', 'Heathers'],
  ['Up', 'Up in the Air'],
  ['The Last of Us', 'The Last Samurai'],
  ['How to Train Your Dragon', 'How to Lose a Guy in 10 Days'],
])('%s is not in the same franchise as %s', (name, otherName) => {
  expect(hasFranchiseKey(otherName, getFranchiseKey(name))).toBe(false);
});
