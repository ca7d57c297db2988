"""The interaction sequences of leads. `{quote}` in a note is replaced with the car's price."""

from dataclasses import dataclass

from scrapline.models import InteractionType, LeadStatus, Outcome


@dataclass(frozen=True)
class ScriptStep:
    outcome: Outcome | None
    note: str
    type: InteractionType = InteractionType.CALL


@dataclass(frozen=True)
class LeadScript:
    steps: list[ScriptStep]
    final_status: LeadStatus | None = None
    lost_reason: str | None = None

    @property
    def has_quote(self) -> bool:
        return any("{quote}" in step.note for step in self.steps)


NO_ANSWER = ScriptStep(Outcome.NO_ANSWER, "")
PHONE_OFF = ScriptStep(Outcome.NO_ANSWER, "Phone switched off.")
BUSY = ScriptStep(Outcome.CALLBACK, "Was driving. Asked us to call back.")
QUOTE = ScriptStep(Outcome.REACHED, "Quoted {quote} with free towing.")
HINDI_QUOTE = ScriptStep(Outcome.REACHED, "{quote} का रेट बताया। घर पर बात करके बताएँगे।")
EXPLANATION = ScriptStep(Outcome.REACHED, "Explained the deposit certificate. Offered {quote}.")
PHOTOS = ScriptStep(Outcome.REACHED, "Sent photos of the car and RC on WhatsApp.", InteractionType.MESSAGE)
INSPECTION = ScriptStep(
    Outcome.REACHED, "Saw the car. Floor is rusted, engine complete.", InteractionType.VISIT
)
FAMILY = ScriptStep(Outcome.CALLBACK, "Wants to check with the family first.")
TRAVELLING = ScriptStep(Outcome.CALLBACK, "Out of town. Call once back in Delhi.")
LOAN = ScriptStep(None, "RC still shows the old car loan. Needs the bank's NOC.", InteractionType.NOTE)
LOAN_CLEARED = ScriptStep(Outcome.REACHED, "Has the NOC from the bank now. Ready to go ahead.")
NEGOTIATION = ScriptStep(Outcome.REACHED, "Asked for ₹2,000 more. Said the final price goes by weight.")
AGREEMENT = ScriptStep(Outcome.REACHED, "Agreed on {quote}. Will keep the RC and ID ready.")
SOLD = ScriptStep(Outcome.NOT_INTERESTED, "A local dealer paid cash and took it away.")
PRICE_REJECTED = ScriptStep(Outcome.NOT_INTERESTED, "Says {quote} is too low.")
RELOCATED = ScriptStep(Outcome.NOT_INTERESTED, "Sending the car to a cousin in Rajasthan.")
RETAINED = ScriptStep(Outcome.NOT_INTERESTED, "It was the family's first car. They want to keep it.")

NEW_SCRIPTS = [LeadScript([]), LeadScript([NO_ANSWER])]
CALLBACK_SCRIPTS = [
    LeadScript([QUOTE, FAMILY]),
    LeadScript([NO_ANSWER, EXPLANATION, BUSY]),
    LeadScript([QUOTE, PHOTOS, TRAVELLING], LeadStatus.INTERESTED),
]
REACHED_SCRIPTS = [
    LeadScript([PHONE_OFF, TRAVELLING, EXPLANATION]),
    LeadScript([BUSY, NO_ANSWER, HINDI_QUOTE]),
    LeadScript([EXPLANATION, PHOTOS, NEGOTIATION], LeadStatus.INTERESTED),
    LeadScript([QUOTE, PHOTOS, LOAN, LOAN_CLEARED], LeadStatus.INTERESTED),
]
CONVERTED_SCRIPTS = [
    LeadScript([QUOTE, AGREEMENT]),
    LeadScript([HINDI_QUOTE, AGREEMENT]),
    LeadScript([NO_ANSWER, EXPLANATION, AGREEMENT]),
    LeadScript([EXPLANATION, FAMILY, AGREEMENT], LeadStatus.INTERESTED),
    LeadScript([QUOTE, INSPECTION, NEGOTIATION, AGREEMENT], LeadStatus.INTERESTED),
    LeadScript([QUOTE, PHOTOS, LOAN, LOAN_CLEARED], LeadStatus.INTERESTED),
]
LOST_SCRIPTS = [
    LeadScript([QUOTE, SOLD], LeadStatus.LOST, "Sold to a local scrap dealer"),
    LeadScript([EXPLANATION, PRICE_REJECTED], LeadStatus.LOST, "Got a better offer elsewhere"),
    LeadScript([QUOTE, NEGOTIATION, PRICE_REJECTED], LeadStatus.LOST, "Price too low"),
    LeadScript([HINDI_QUOTE, RELOCATED], LeadStatus.LOST, "Moving the car to another state"),
    LeadScript([EXPLANATION, FAMILY, RETAINED], LeadStatus.LOST, "Decided to keep the car"),
    LeadScript([NO_ANSWER, NO_ANSWER, PHONE_OFF], LeadStatus.LOST, "No answer after three calls"),
    LeadScript([QUOTE, LOAN], LeadStatus.LOST, "Could not get the bank's NOC"),
]
