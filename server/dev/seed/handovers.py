"""Booking instructions and handovers. They derive from the car, so they draw no random numbers."""

import math

from dev.seed.cars import Car
from dev.seed.lead_history import SeededLead
from scrapline.models import MissingPart, TransportMethod
from scrapline.vehicles.handover_schemas import Handover

INSTRUCTIONS = {
    TransportMethod.DRIVE: "",
    TransportMethod.TOW: "Call from the society gate. The guard needs a gate pass.",
    TransportMethod.CRANE: "Basement parking, no wheels. Ask for the son.",
}
SIGNATURE = "M80 300" + "".join(
    f"L{round(100 + index * 8 + 45 * math.cos(index / 2))} {round(200 - (140 - index) * math.sin(index / 2))}"
    for index in range(100)
)


def choose_transport_method(car: Car) -> TransportMethod:
    return list(TransportMethod)[car.year % len(TransportMethod)]


def build_handover(lead: SeededLead) -> Handover:
    needs_crane = choose_transport_method(lead.car) == TransportMethod.CRANE
    return Handover(
        missing_parts=[MissingPart.WHEELS] if needs_crane else [],
        handed_over_by=lead.customer.name,
        signature=SIGNATURE,
    )
