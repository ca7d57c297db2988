"""The unfinished tasks. Names are those of `dev/accounts.json`."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

from scrapline.models import Stage, TaskPriority

DueGroup = Literal["overdue", "today", "upcoming"]


@dataclass(frozen=True)
class TaskScript:
    title: str
    creator_name: str
    assignee_name: str
    due_group: DueGroup
    description: str = ""
    priority: TaskPriority = TaskPriority.NORMAL
    has_lead: bool = False
    vehicle_stage: Stage | None = None
    is_started: bool = False
    # Pairs of author name and text.
    comments: Sequence[tuple[str, str]] = ()


TASK_SCRIPTS = [
    TaskScript(
        "Send the quote to the housing society",
        "Vikram Sethi",
        "Priya Nair",
        "today",
        description="They have six old cars in the basement and want one price for all.",
        priority=TaskPriority.HIGH,
        comments=[("Priya Nair", "@Vikram Sethi can I offer ₹27 a kg for six cars?")],
    ),
    TaskScript(
        "Explain the deposit certificate to the customer",
        "Priya Nair",
        "Priya Nair",
        "today",
        has_lead=True,
        comments=[
            ("Priya Nair", "@Kavita Rao how long is the certificate valid?"),
            ("Kavita Rao", "@Priya Nair two years, and it can be transferred."),
        ],
    ),
    TaskScript(
        "Call last month's lost leads again",
        "Vikram Sethi",
        "Priya Nair",
        "upcoming",
        priority=TaskPriority.LOW,
    ),
    TaskScript(
        "Get the owner's bank details",
        "Kavita Rao",
        "Neha Kapoor",
        "today",
        vehicle_stage=Stage.DISMANTLED,
        comments=[("Kavita Rao", "@Neha Kapoor a photo of a cancelled cheque is enough.")],
    ),
    TaskScript("Reply to the dealer's email", "Vikram Sethi", "Neha Kapoor", "overdue"),
    TaskScript("Collect the signed form", "Priya Nair", "Imran Khan", "today", vehicle_stage=Stage.COLLECTED),
    TaskScript(
        "Retake the RC photo",
        "Kavita Rao",
        "Imran Khan",
        "today",
        description="The chassis number must be readable before documents can be verified.",
        priority=TaskPriority.HIGH,
        vehicle_stage=Stage.RECEIVED_AT_YARD,
        is_started=True,
        comments=[
            ("Kavita Rao", "@Imran Khan the RC photo is blurred"),
            ("Imran Khan", "The original is in the yard office. @Suresh Pal can you keep it ready?"),
            ("Kavita Rao", "@Imran both sides, please."),
        ],
    ),
    TaskScript("Take the tow truck for its service", "Vikram Sethi", "Imran Khan", "upcoming"),
    TaskScript(
        "Hand in the toll receipts",
        "Anita Menon",
        "Deepak Verma",
        "overdue",
        comments=[("Anita Menon", "@Deepak Verma accounts needs these to pay you back.")],
    ),
    TaskScript(
        "Replace the worn tow strap", "Deepak Verma", "Deepak Verma", "today", priority=TaskPriority.HIGH
    ),
    TaskScript("Return the spare number plates", "Kavita Rao", "Deepak Verma", "overdue"),
    TaskScript("Fill in the truck's log book", "Vikram Sethi", "Deepak Verma", "overdue"),
    TaskScript("Label the full oil drums", "Kavita Rao", "Suresh Pal", "overdue"),
    TaskScript(
        "Load the tyres for the recycler",
        "Vikram Sethi",
        "Suresh Pal",
        "today",
        description="Weigh the load first and keep the slip.",
        is_started=True,
    ),
    TaskScript("Get the weighbridge calibrated", "Vikram Sethi", "Suresh Pal", "upcoming"),
    TaskScript(
        "Cut out the chassis number plate",
        "Kavita Rao",
        "Manoj Tiwari",
        "today",
        vehicle_stage=Stage.DEPOLLUTED,
        comments=[("Kavita Rao", "@Manoj Tiwari काटने से पहले फोटो ले लेना")],
    ),
    TaskScript("Refill the spill kits", "Suresh Pal", "Manoj Tiwari", "upcoming"),
    TaskScript(
        "Ask the RTO about the pending cancellation",
        "Vikram Sethi",
        "Kavita Rao",
        "today",
        vehicle_stage=Stage.CERTIFICATE_ISSUED,
        is_started=True,
        comments=[("Vikram Sethi", "@Kavita Rao the customer called again. Any news?")],
    ),
    TaskScript("Sign the waste oil manifest", "Suresh Pal", "Kavita Rao", "today"),
    TaskScript(
        "File the monthly pollution board return",
        "Kavita Rao",
        "Kavita Rao",
        "upcoming",
        priority=TaskPriority.HIGH,
    ),
    TaskScript("Approve the overtime sheet", "Anita Menon", "Vikram Sethi", "today"),
    TaskScript(
        "Agree the steel rate with the mill",
        "Vikram Sethi",
        "Vikram Sethi",
        "today",
        priority=TaskPriority.HIGH,
    ),
    TaskScript("Interview two yard helpers", "Anita Menon", "Vikram Sethi", "upcoming"),
    TaskScript(
        "Renew the tow truck insurance", "Vikram Sethi", "Anita Menon", "today", priority=TaskPriority.HIGH
    ),
    TaskScript(
        "Invite the new telecaller",
        "Vikram Sethi",
        "Anita Menon",
        "today",
        comments=[("Vikram Sethi", "@Anita Menon she joins the sales team next week.")],
    ),
    TaskScript(
        "Review the follow-up rules", "Anita Menon", "Anita Menon", "upcoming", priority=TaskPriority.LOW
    ),
]
