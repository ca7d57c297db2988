"""English text for a gateway whose pushes the operating system displays without running the app."""

from scrapline.models import NotificationKind, TextCode

PUSH_TITLES = {
    NotificationKind.PICKUP_BOOKED: "New pickup",
    NotificationKind.PICKUP_RESCHEDULED: "Pickup changed",
    NotificationKind.PICKUP_UNASSIGNED: "Pickup removed",
    NotificationKind.PICKUP_CANCELLED: "Pickup cancelled",
    NotificationKind.PICKUP_HELD: "Do not collect",
    NotificationKind.PICKUP_RELEASED: "Pickup can go ahead",
    NotificationKind.COLLECTION_REPORTED: "Vehicle already collected",
    NotificationKind.FOLLOW_UP_DUE: "Follow-up due",
    NotificationKind.LEAD_ASSIGNED: "New lead for you",
    NotificationKind.LEAD_UNASSIGNED: "Lead no longer yours",
    NotificationKind.LEADS_TRANSFERRED: "Leads handed over",
    NotificationKind.MENTION: "You were mentioned",
    NotificationKind.TASK_ASSIGNED: "New task",
    NotificationKind.TASK_UNASSIGNED: "Task no longer yours",
    NotificationKind.TASK_RESCHEDULED: "Due time changed",
    NotificationKind.TASK_CANCELLED: "Task cancelled",
    NotificationKind.TASK_REOPENED: "Task reopened",
    NotificationKind.WEBSITE_INQUIRY: "Website inquiry",
}
TASK_TITLES_BY_CODE = {
    TextCode.ERASED_TASK.build_text(): "Task about an erased customer",
    TextCode.FOLLOW_UP_TASK.build_text(): "Follow up with",
    TextCode.PICKUP_TASK.build_text(): "Pick up",
    TextCode.REBOOKING_TASK.build_text(): "Rebook pickup for",
}


def format_push_body(subject: str) -> str:
    """Replace the `TextCode` that begins the title of an automatic or erased task."""
    first_word, separator, remainder = subject.partition(" ")
    return TASK_TITLES_BY_CODE.get(first_word, first_word) + separator + remainder
