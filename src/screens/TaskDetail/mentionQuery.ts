/** `text.slice(start, end)` is an "@" and the part of a name typed after it. */
export interface MentionQuery {
  start: number;
  end: number;
  typedName: string;
}

// The separator before the "@" excludes email addresses.
const TRAILING_MENTION = /(?:^|[\s(,;:])@([^@\n]*)$/;

/** Returns the index in `text` at which the edit ends. Android and iOS order selection events differently. */
function findEditEnd(previousText: string, text: string): number {
  const maxSharedLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && previousText[prefixLength] === text[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return text.length - suffixLength;
}

/** Returns the mention that the edit from `previousText` to `text` is in the middle of. */
export function findMentionQuery(previousText: string, text: string): MentionQuery | null {
  const end = findEditEnd(previousText, text);
  const typedName = TRAILING_MENTION.exec(text.slice(0, end))?.[1];
  return typedName === undefined ? null : { start: end - typedName.length - 1, end, typedName };
}

/** Returns whether `name`, from the start of any of its words, begins with the typed name. */
export function matchesMentionQuery(name: string, { typedName }: MentionQuery): boolean {
  return ` ${name}`.toLowerCase().includes(` ${typedName}`.toLowerCase());
}

export function insertMention(text: string, { start, end }: MentionQuery, name: string): string {
  return `${text.slice(0, start)}@${name} ${text.slice(end).replace(/^ /, '')}`;
}
