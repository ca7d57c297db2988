import { i18n } from '../i18n';
import { zTextCode } from '../services/generated/zod.gen';

const CODED_LINE = /^\[(\w+)\](?: (.*))?$/gm;

/** Translates each line that the server wrote as "[code]" or "[code] value". A user's text is unchanged. */
export function translateTextCodes(text: string): string {
  return text.replace(CODED_LINE, (line, candidate: string, value = '') => {
    const { data: code } = zTextCode.safeParse(candidate);
    return code ? i18n.t(`textCodes.${code}`, { value }) : line;
  });
}
