/** Long but plausible values, for the scenes that test wrapping and truncation. */

export const LONG_NAME = 'Thiruvananthapuram Venkatanarasimha Rajuvaripeta Transport Company';
export const DEVANAGARI_NAME = 'श्रीमती लक्ष्मीबाई कृष्णमूर्ति त्रिपाठी श्रीवास्तव';
export const LONG_STAFF_NAME = 'Venkatanarasimha Subramaniam Chakravarthy Iyengar';
export const LONG_ADDRESS =
  'Flat 1204, Tower C, Shree Siddhivinayak Co-operative Housing Society, behind the old water tank';
export const LONG_TITLE =
  'Ask the finance company for the original no-objection certificate and both copies of Form 35';
/** The longest reference that the server accepts, with no space at which a line can break. */
export const LONG_REFERENCE = 'HDFCR52026061612345678NEFTMAYAPURIAUTORECYCLERS001';
export const LONG_NOTE = `The registered owner has died, and his son has only a photocopy of the RC. ग्राहक ने कहा कि मूल दस्तावेज़ अगले सप्ताह बैंक से मिलेंगे। ${LONG_REFERENCE}`;
