import { array, assert, property, stringMatching } from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ITALIC, SANS, SERIF, SYSTEM_BOLD, widthInEms } from './typefaces';
import { heightOf, MEASURE, typesetName } from './typesetting';

const ROOM = 78;

describe.each([
  ['serif', { typeface: SERIF }],
  ['italic', { typeface: ITALIC }],
  ['stacked', { typeface: SANS, stacked: true }],
])('typesetName, %s', (_label, style) => {
  const typeset = (name) => typesetName(name, style, ROOM);
  const linesOf = (name) => typeset(name).rows.map((row) => row.text.toLowerCase());

  it('keeps any name legible and within the measure and the room', () => {
    const words = array(stringMatching(/^[A-Za-zé0-9]{1,16}[:,-]?$/), {
      maxLength: 20,
      size: 'max',
    });
    assert(
      property(words, (parts) => {
        const name = typeset(parts.join(' '));
        expect(heightOf(name)).toBeLessThan(ROOM + 0.01);
        for (const { text, size, typeface } of name.rows) {
          expect(widthInEms(text, typeface) * size).toBeLessThan(MEASURE + 0.01);
          expect(size).toBeGreaterThan(11.99);
        }
      }),
      { numRuns: 500, seed: 1 },
    );
  });

  it('breaks only between words', () => {
    const lines = linesOf('Everything  Everywhere All at Once ');
    expect(lines.length).toBeGreaterThan(1);
    expect(lines.join(' ')).toBe('everything everywhere all at once');
  });

  it("keeps a sequel's number with its word", () => {
    expect(linesOf('Paddington 2')).toEqual(['paddington 2']);
  });

  it('sets a subtitle smaller', () => {
    const [headline, subtitle] = typeset('Dune: Part Two').rows;
    expect(subtitle.text).toBe('Part Two');
    expect(subtitle.size).toBeLessThan(headline.size);
  });

  it('shortens the subtitle before the headline', () => {
    const lines = linesOf('Straight Outta Nowhere: Scooby-Doo! Meets Courage the Cowardly Dog');
    expect(lines.join(' ')).toMatch(/^straight outta nowhere scooby/);
  });

  it('drops whole words from an overlong name', () => {
    const name = 'the night of the day of the dawn '.repeat(30);
    const shown = linesOf(name).join(' ');
    expect(shown).toMatch(/…$/);
    expect(name.startsWith(shown.replace('…', ' '))).toBe(true);
    expect(typeset(name).isWhole).toBe(false);
  });

  it.each(['', 'Pneumonoultramicroscopicsilicovolcanoconiosis'])('leaves off "%s"', (name) => {
    expect(typeset(name)).toEqual({ rows: [], isWhole: false });
  });

  it.each(['千と千尋の神隠し', 'Сталкер', 'جدایی نادر از سیمین', '기생충', 'दंगल'])(
    'sets %s whole in the system bold',
    (name) => {
      const { rows } = typeset(name);
      expect(
        rows
          .map((row) => row.text)
          .join('')
          .replaceAll(' ', ''),
      ).toBe(name.replaceAll(' ', ''));
      expect(rows.every((row) => row.typeface === SYSTEM_BOLD)).toBe(true);
    },
  );

  it.each(['Amélie', 'Ame\u0301lie', 'Shōgun'])('keeps our own typeface for %s', (name) => {
    expect(typeset(name).rows[0].typeface).toBe(style.typeface);
  });
});
