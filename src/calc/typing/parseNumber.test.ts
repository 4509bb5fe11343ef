import * as fc from 'fast-check';
import { flipSign, parseNumber } from './parseNumber';

test.each([
  ['4.5', 4.5],
  ['4,5', 4.5],
  ['.5', 0.5],
  [',5', 0.5],
  ['5.', 5],
  ['+5', 5],
  ['-40', -40],
  ['−40', -40],
  ['–40', -40],
  ['- 40', -40],
  ['1e3', 1000],
  ['1,5E-2', 0.015],
  ['  7\t\n', 7],
  ['007', 7],
  ['-0', 0],
  ['1.200', 1.2],
  ['0,500', 0.5],
  ['1234,567', 1234.567],
  ['1,2000', 1.2],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['1,200,000', 1200000],
  ['1.200.000', 1200000],
  ['1 200', 1200],
  ['1\u00a0200', 1200],
  ['1\u2009200,500', 1200.5],
  ['1\u202f200.5', 1200.5],
  ["1'200", 1200],
  ['1,20,000', 120000],
  ['١٢٫٥', 12.5],
  ['１２．５', 12.5],
  ['\u200e-3', -3],
])('%j is %d', (text, value) => {
  expect(parseNumber(text, false)).toEqual({ value });
});

test.each([
  ['1,200', '1200', '1.2'],
  ['20,000', '20000', '20'],
  ['-1,250', '-1250', '-1.25'],
])('%j is asked about', (text, thousand, decimal) => {
  expect(parseNumber(text, false)).toEqual({
    error: `${thousand} or ${decimal}?`,
    alternatives: [thousand, decimal],
  });
  expect(parseNumber(text, true)).toEqual({ value: Number(decimal) });
});

test.each([
  ['', /Enter a number/],
  ['-', /no digits/],
  ['.', /no digits/],
  ['Infinity', /no digits/],
  ['N/A', /no digits/],
  ['1.2.3', /dots or commas/],
  ['1,2,3', /dots or commas/],
  ['2..0', /dots or commas/],
  ['1,20.5', /dots or commas/],
  ['12abc', /letters/],
  ['0x10', /letters/],
  ['500 psig', /units/],
  ['10²', /symbols/],
  ['(40)', /symbols/],
  ['1e', /letters/],
  ['1 2', /gap/],
  ['12 00', /gap/],
  ['80\n100', /line break/],
  ['80\r\n100\r\n', /line break/],
  ['80\t100', /tab/],
  ['-\t5', /tab/],
  ["12'6", /feet and inches/],
  ['12’-6”', /feet and inches/],
  ['12 ft 6 in', /feet and inches/],
  ["12'", /symbols/],
  ['80-100', /range/],
  ['--5', /one sign/],
  ['5-', /one sign/],
  ['3/4', /fraction/],
  ['1½', /fraction/],
  ['1e999', /too large/],
  ['1'.repeat(33), /Too long/],
])('%j is refused with its cause', (text, cause) => {
  expect(parseNumber(text, false)).toEqual({ error: expect.stringMatching(cause) });
});

test('a number written in any locale is read rightly', () => {
  const locales = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'nb-NO', 'pt-BR', 'ru-RU');
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), locales, (hundredths, locale) => {
      const text = (hundredths / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseNumber(text, false)).toEqual({ value: hundredths / 100 });
    }),
  );
});

test.each([
  ['30', '-30'],
  ['-30', '30'],
  ['−30', '30'],
  ['+5', '-5'],
  ['', '-'],
  ['-', ''],
])('the ± key turns %j into %j', (text, flipped) => {
  expect(flipSign(text)).toBe(flipped);
});
