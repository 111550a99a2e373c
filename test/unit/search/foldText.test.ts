import * as fc from 'fast-check';

import { foldText } from '@/app/domain/search/foldText';

test.each([
  ['ignores case', 'hOnG kOnG', 'hong kong'],
  ['removes accents', 'São Paulo', 'sao paulo'],
  ['replaces letters that do not decompose', 'Łódź Tromsø Đà Gießen', 'lodz tromso da giessen'],
  ['folds the Turkish dotted and dotless i', 'İzmir Diyarbakır', 'izmir diyarbakir'],
  ['folds full-width letters', 'ＴＯＫＹＯ', 'tokyo'],
  ['removes apostrophes', "Xi’an John's Hawaiʻi", 'xian johns hawaii'],
  ['separates words at punctuation', 'America/New_York', 'america new york'],
  ['collapses whitespace', '  new \t york\n', 'new york'],
  ['keeps digits', 'Team 42', 'team 42'],
  ['keeps non-Latin letters', 'Москва 東京 मुंबई', 'москва 東京 मुंबई'],
  ['removes emoji', '❤️ Mum 👩‍💻', 'mum'],
])('%s', (_name, text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('folds composed and decomposed text alike', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
    }),
  );
});
