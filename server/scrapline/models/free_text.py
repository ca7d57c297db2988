"""The columns in which a user can quote a phone, and the indexes with which an erasure searches them.

Changing a table's columns needs a migration that rebuilds its `ix_<table>_quoted_phones`.
"""

from typing import Any

from sqlalchemy import Index
from sqlalchemy.orm import InstrumentedAttribute

from scrapline.models.base import Entity
from scrapline.models.comment import Comment
from scrapline.models.customer import Customer
from scrapline.models.evidence_addition import EvidenceAddition
from scrapline.models.interaction import Interaction
from scrapline.models.lead import UNPARSED_COLUMN_NAMES, Lead, LeadStatusChange
from scrapline.models.material_entry import MaterialEntry
from scrapline.models.notification import Notification
from scrapline.models.order_record import OrderRecord
from scrapline.models.payment import Payment
from scrapline.models.pickup import Pickup
from scrapline.models.saved_report import SavedReport
from scrapline.models.stage_record import StageRecord
from scrapline.models.task import Task
from scrapline.models.vehicle import Vehicle

ColumnsByModel = dict[type[Entity], list[InstrumentedAttribute[Any]]]

# The order of the models is that in which other writes lock their rows.
MUTABLE_TEXT_COLUMNS: ColumnsByModel = {
    Vehicle: [Vehicle.hold_reason],
    Pickup: [Pickup.street, Pickup.instructions, Pickup.failure_reason],
    Lead: [
        Lead.customer_name,
        Lead.address,
        Lead.make,
        Lead.model,
        Lead.notes,
        Lead.lost_reason,
        Lead.papers,
        *(getattr(Lead, name) for name in UNPARSED_COLUMN_NAMES),
    ],
    Customer: [Customer.name, Customer.address],
    LeadStatusChange: [LeadStatusChange.lost_reason],
    Interaction: [Interaction.inquirer_name, Interaction.note],
    Task: [Task.title, Task.description],
    Comment: [Comment.text],
    Notification: [Notification.subject, Notification.detail],
    SavedReport: [SavedReport.name],
}
# An auditor may read these records, so an erasure only reports them. Each model has a `vehicle_id`.
AUDITED_TEXT_COLUMNS: ColumnsByModel = {
    StageRecord: [
        StageRecord.note,
        StageRecord.handed_over_by,
        StageRecord.yard_position,
        StageRecord.cutout_location,
    ],
    OrderRecord: [
        OrderRecord.reason,
        OrderRecord.yard_position,
        OrderRecord.changes,
        OrderRecord.paper_changes,
    ],
    EvidenceAddition: [EvidenceAddition.note, EvidenceAddition.handed_over_by],
    Payment: [Payment.reference, Payment.void_reason],
    MaterialEntry: [MaterialEntry.recycler_name, MaterialEntry.note, MaterialEntry.void_reason],
}
FREE_TEXT_COLUMNS = MUTABLE_TEXT_COLUMNS | AUDITED_TEXT_COLUMNS

# A superset of the Unicode digits. It is exact for the ten Indian scripts, whose letters are common here.
INDIAN_DIGITS = "".join(rf"\u{zero:04x}-\u{zero + 9:04x}" for zero in range(0x966, 0xE00, 0x80))
POSSIBLE_PHONE_PATTERN = rf"([0-9\u0660-\u07c9{INDIAN_DIGITS}\u0e50-\U0001ffff][^A-Za-z]*){{10}}"


def render_free_text(model: type[Entity]) -> str:
    """Return SQL that joins the model's free text with a word, across which no phone can continue."""
    expressions = (
        "papers ->> 'registered_owner_name'" if column is Lead.papers else f"CAST({column.key} AS text)"
        for column in FREE_TEXT_COLUMNS[model]
    )
    return " || ' and ' || ".join(f"coalesce({expression}, '')" for expression in expressions)


def render_possible_phone_predicate(model: type[Entity]) -> str:
    """Return SQL that is true if the text has 10 digits with no Latin letter between them, as few rows do."""
    return f"({render_free_text(model)}) ~ '{POSSIBLE_PHONE_PATTERN}'"


QUOTED_PHONE_INDEXES = [
    Index(
        f"ix_{model.__tablename__}_quoted_phones",
        model.id,
        postgresql_where=render_possible_phone_predicate(model),
    )
    for model in FREE_TEXT_COLUMNS
]
