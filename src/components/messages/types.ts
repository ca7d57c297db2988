import type { TFunction } from 'i18next';

import type { LeadSubject, MessageKind } from '../../services/generated/api';

export interface MessageRecipient {
  /** The lead on which a sent message is logged. */
  leadId: string;
  subject: LeadSubject;
  /** In E.164. */
  phone: string;
}

/** Everything here is in the message's language, which can differ from the app's. */
export interface MessageContext {
  t: TFunction;
  /** Text such as "Maruti 800 (DL 3C AB 4821)". */
  vehicle: string;
  /** Returns text such as "Monday, 11 January", because the customer may not read the message today. */
  formatDay(instant: string): string;
}

export interface ReadyMessage {
  kind: MessageKind;
  /** Returns the text between the greeting and the signature. */
  buildBody(context: MessageContext): string;
}

export interface MessageOffer {
  recipient: MessageRecipient;
  /** The first one is preselected. */
  messages: ReadyMessage[];
}
