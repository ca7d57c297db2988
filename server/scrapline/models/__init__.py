from scrapline.models.account_code import AccountCode
from scrapline.models.applied_write import AppliedWrite
from scrapline.models.backup import Backup
from scrapline.models.base import Base, Entity, build_enum_filter
from scrapline.models.category_rate import CategoryRate
from scrapline.models.comment import Comment, Mention, MentionSpan
from scrapline.models.customer import Customer
from scrapline.models.erasure import Erasure
from scrapline.models.evidence_addition import EvidenceAddition
from scrapline.models.follow_up_rule import FollowUpRule
from scrapline.models.free_text import QUOTED_PHONE_INDEXES
from scrapline.models.interaction import Interaction, InteractionType, MessageKind, Outcome, SharedInteraction
from scrapline.models.known_device import KnownDevice
from scrapline.models.lead import (
    OPEN_LEAD_FILTER,
    OPEN_LEAD_STATUSES,
    Fuel,
    Lead,
    LeadOwnerChange,
    LeadSource,
    LeadStatus,
    LeadStatusChange,
    VehicleCategory,
)
from scrapline.models.lead_import import ImportKey, LeadImport
from scrapline.models.locality import Locality
from scrapline.models.material_entry import (
    ADJUSTMENT_KINDS,
    UNVOIDED_ENTRY_FILTER,
    Material,
    MaterialEntry,
    MaterialEntryKind,
    MaterialWeight,
)
from scrapline.models.media import Media, MediaCategory, MediaKind
from scrapline.models.notification import MutedNotificationKind, Notification, NotificationKind, PushStatus
from scrapline.models.order_record import (
    APPLIED_PRICE_KINDS,
    CONTACT_FIELDS,
    IDENTITY_FIELDS,
    PRICE_RECORD_KINDS,
    FieldChange,
    OrderRecord,
    OrderRecordKind,
    RecordedField,
)
from scrapline.models.payment import Payment, PaymentMethod
from scrapline.models.pickup import (
    CURRENT_PICKUP_STATUSES,
    OPEN_PICKUP_FILTER,
    OPEN_PICKUP_STATUSES,
    Pickup,
    PickupSlot,
    PickupStatus,
    TransportMethod,
)
from scrapline.models.rate_limit_counter import RateLimitCounter
from scrapline.models.saved_report import Grouping, SavedReport
from scrapline.models.stage_record import IN_PROCESS_STAGES, MissingPart, Stage, StageRecord, StageRecordKind
from scrapline.models.task import (
    UNFINISHED_TASK_FILTER,
    UNFINISHED_TASK_STATUSES,
    Task,
    TaskKind,
    TaskPriority,
    TaskStatus,
)
from scrapline.models.task_change import TaskChange, TaskChangeKind
from scrapline.models.user import CAN_LOG_IN_FILTER, Department, DeviceSession, Role, User
from scrapline.models.vehicle import (
    HELD_VEHICLE_FILTER,
    IN_PROCESS_VEHICLE_FILTER,
    INCOMPLETE_VEHICLE_FILTER,
    UNCANCELLED_VEHICLE_FILTER,
    Vehicle,
)
from scrapline.models.vehicle_file import (
    CertificateKind,
    CheckResult,
    MissingRecord,
    Paper,
    PaperChange,
    RegisterCheck,
    SellerType,
    StoredCheck,
    StoredPapers,
)
from scrapline.models.vehicle_totals import VehicleTotals
