"""English text for a gateway whose pushes the operating system displays without running the app."""

from scrapline.models import NotificationKind, TaskKind
from scrapline.notifications.schemas import NotificationDetail

PUSH_TITLES = {
    NotificationKind.PICKUP_BOOKED: "New pickup",
    NotificationKind.PICKUP_RESCHEDULED: "Pickup changed",
    NotificationKind.PICKUP_UNASSIGNED: "Pickup removed",
    NotificationKind.PICKUP_CANCELLED: "Pickup cancelled",
    NotificationKind.PICKUP_HELD: "Do not collect",
    NotificationKind.PICKUP_RELEASED: "Pickup can go ahead",
    NotificationKind.COLLECTION_REPORTED: "Vehicle already collected",
    NotificationKind.PRICE_LOWERED: "Price lowered at handover",
    NotificationKind.HAND_OFF: "Vehicle update",
    NotificationKind.PAPERS_PROBLEM: "A check found a problem",
    NotificationKind.FOLLOW_UP_DUE: "Follow-up due",
    NotificationKind.LEAD_ASSIGNED: "New lead for you",
    NotificationKind.LEAD_UNASSIGNED: "Lead no longer yours",
    NotificationKind.LEADS_ASSIGNED: "New leads for you",
    NotificationKind.LEADS_UNASSIGNED: "Leads no longer yours",
    NotificationKind.LEADS_EXCHANGED: "New leads in place of others",
    NotificationKind.LEADS_LOST: "Leads marked as lost",
    NotificationKind.LEADS_TRANSFERRED: "Work handed over",
    NotificationKind.MENTION: "You were mentioned",
    NotificationKind.TASK_ASSIGNED: "New task",
    NotificationKind.TASK_UNASSIGNED: "Task no longer yours",
    NotificationKind.TASK_RESCHEDULED: "Due time changed",
    NotificationKind.TASK_CANCELLED: "Task cancelled",
    NotificationKind.TASK_REOPENED: "Task reopened",
    NotificationKind.WEBSITE_INQUIRY: "Website inquiry",
}
TASK_TITLE_PREFIXES = {
    TaskKind.MANUAL: "",
    TaskKind.FOLLOW_UP: "Follow up with ",
    TaskKind.PICKUP: "Pick up ",
    TaskKind.REBOOKING: "Rebook pickup for ",
    TaskKind.PRICE_REVIEW: "Settle the price of ",
}


def format_push_body(notification: NotificationDetail) -> str:
    task = notification.task
    if task is None:
        return notification.subject
    if task.erased_at and not task.title:
        return "Task about an erased customer"
    return TASK_TITLE_PREFIXES[task.kind] + task.title
