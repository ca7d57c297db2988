/** The server's search rules, for saved data. Keep it in step with `core/search.py` and `leads/search.py`. */

import { toAsciiDigits } from './numbers';
import type { LeadSubject } from '../services/generated/api';

// Dots, accents, nuktas and invisible characters.
const IGNORED_CHARACTERS =
  /[\u0300-\u036f]|[\ufe00-\ufe0f]|\u093c|\u09bc|\u0a3c|\u0abc|\u0b3c|\u0cbc|[.\u0970\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const APOSTROPHES = /[`\u02bc\u2018\u2019]/g;
const SEPARATORS = /[\s()/+\-\u2010-\u2015]/g;
const WORD_BREAKS = /,|\.(?=[^\s.\d]{2})/g;
const LEADING_ZEROS = /(?<=[a-z])0+(?=\d)/g;
const SPACE_BETWEEN_INITIALS = /(?<!\S)(\S) (?=\S(?!\S))/g;
const QUOTED_DIGIT_COUNT = 4;
const MIN_PHONE_DIGIT_COUNT = 3;
const MIN_NUMBER_LENGTH = 4;

type OptionalText = string | null | undefined;

export function foldText(text: string): string {
  return toAsciiDigits(text.normalize('NFKD').toLowerCase())
    .replace(APOSTROPHES, "'")
    .replace(IGNORED_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function compactIdentifier(identifier: OptionalText): string {
  return foldText(identifier ?? '').replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the same key for "DL 1C AA 1111" and "dl-01-caa-1111", and null for a placeholder such as "NA". */
export function buildRegistrationKey(registrationNumber: OptionalText): string | null {
  const key = compactIdentifier(registrationNumber).replace(LEADING_ZEROS, '');
  return /[1-9]/.test(key) ? key : null;
}

/** Returns whether `matchesWord` holds for each word of `search`, or for a number typed in several groups. */
export function matchesAllWords(search: string, matchesWord: (word: string) => boolean): boolean {
  const words = foldText(search.replace(WORD_BREAKS, ' ')).split(' ').filter(Boolean);
  const joinedWords = words.join('');
  return (
    words.length > 0 && (words.every(matchesWord) || (/\d/.test(joinedWords) && matchesWord(joinedWords)))
  );
}

function matchesPhoneDigits(compactWord: string, phones: OptionalText[]): boolean {
  // E.164 has no trunk prefix. In a short word, a leading zero is one of the quoted last digits.
  const digits = compactWord.length > QUOTED_DIGIT_COUNT ? compactWord.replace(/^0{1,3}/, '') : compactWord;
  return digits.length >= MIN_PHONE_DIGIT_COUNT && phones.some(phone => phone?.includes(digits));
}

function matchesNumber(word: string, numbers: OptionalText[]): boolean {
  const key = compactIdentifier(word);
  return (
    key.length >= MIN_NUMBER_LENGTH &&
    /\d/.test(key) &&
    numbers.some(number => compactIdentifier(number).includes(key))
  );
}

/** Returns whether `search` matches `subject`, its `phones`, or its chassis, engine and certificate `numbers`. */
export function matchesSubject(
  search: string,
  subject: LeadSubject,
  phones: OptionalText[],
  numbers: OptionalText[] = [],
): boolean {
  const searchText = [
    foldText(subject.customerName).replace(SPACE_BETWEEN_INITIALS, '$1'),
    compactIdentifier(subject.registrationNumber),
    buildRegistrationKey(subject.registrationNumber),
    foldText(subject.make + subject.model).replace(SEPARATORS, ''),
  ].join('\n');
  return matchesAllWords(search, word => {
    const compactWord = word.replace(SEPARATORS, '');
    const spellings = [word, compactWord, compactWord.replace(LEADING_ZEROS, '')].filter(Boolean);
    return (
      spellings.some(spelling => searchText.includes(spelling)) ||
      matchesPhoneDigits(compactWord, phones) ||
      matchesNumber(word, numbers)
    );
  });
}
