import type { TFunction } from 'i18next';

import type { MessageRecipient, ReadyMessage } from './types';
import { i18n } from '../../i18n';
import type { Language } from '../../i18n/languages';
import type { LeadSubject, UserProfile } from '../../services/generated/api';
import type { DateFormatter } from '../../utils/DateFormatter';
import { formatDate } from '../../utils/formatDate';
import { formatMakeAndModel, formatRegistration } from '../../utils/formatting';

interface MessageOptions {
  recipient: MessageRecipient;
  sender: UserProfile;
  language: Language;
  dates: DateFormatter;
}

function describeVehicle(subject: LeadSubject, t: TFunction): string {
  const name = formatMakeAndModel(subject) || t('messages.unnamedVehicle');
  return subject.registrationNumber ? `${name} (${formatRegistration(subject.registrationNumber)})` : name;
}

/** Returns the whole text of `message`, with its greeting and signature. */
export function composeMessage(
  message: ReadyMessage,
  { recipient: { subject }, sender, language, dates }: MessageOptions,
): string {
  const t = i18n.getFixedT(language);
  const body = message.buildBody({
    t,
    vehicle: describeVehicle(subject, t),
    formatDay: instant => formatDate(dates.toWallClock(instant), 'longWeekday', language),
  });
  const signature = [sender.name, sender.businessName].filter(Boolean).join(', ');
  return `${t('messages.greeting', { name: subject.customerName })} ${body}\n\n${signature}`;
}
