"""Which rows of each table belong in a user's export. A test fails for a table that is missing."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col, select

from yaylov.accounts.models import AuthSession, Profile
from yaylov.admin.models import AuditDetail, AuditEntry
from yaylov.auction.models import Bid, DealDecision, Lot
from yaylov.bookings.models import Booking, Slot, WorkingPeriod
from yaylov.bookings.queries import has_party
from yaylov.chat.models import Conversation, Message, UserBlock
from yaylov.consultations.models import Consultation
from yaylov.core.database import TableModel
from yaylov.mail.models import QueuedMail
from yaylov.market.models import Order, Product, Seller
from yaylov.market.order_queries import build_party_condition
from yaylov.moderation.models import Report
from yaylov.notifications.models import MutedCategory, Notification
from yaylov.photos.models import Photo
from yaylov.sync.models import SyncedModel
from yaylov.vets.models import Vet

UNEXPORTED_TABLE_REASONS = {
    "reference_item": "Shared veterinary content.",
    "refresh_token": "Hashes of credentials.",
    "retired_profile_id": "Hashes of the ids of erased accounts.",
    "slot_horizon": "The progress of a job.",
    "sync_counter": "A sync cursor.",
    "sync_epoch": "One value for the whole server.",
}
MERGE_COLUMNS = ("version", "field_times", "clamped_times")


@dataclass(frozen=True)
class Section:
    name: str
    model: type[TableModel]
    condition: sa.ColumnElement[bool]
    # Other users' secrets, and bookkeeping that has no meaning outside the server.
    omitted_columns: Sequence[str] = ()


def list_farm_sections(profile_id: UUID) -> list[Section]:
    return [
        Section(
            f"{model.get_table().name}s", model, col(model.owner_id) == profile_id, MERGE_COLUMNS
        )
        for model in SyncedModel.__subclasses__()
    ]


def list_account_sections(profile_id: UUID) -> list[Section]:
    return [
        Section("profiles", Profile, col(Profile.id) == profile_id),
        Section("sign_ins", AuthSession, col(AuthSession.profile_id) == profile_id, ["id"]),
        Section("photos", Photo, col(Photo.owner_id) == profile_id),
        Section("notifications", Notification, col(Notification.recipient_id) == profile_id),
        Section("muted_categories", MutedCategory, col(MutedCategory.profile_id) == profile_id),
        Section("unsent_mail", QueuedMail, col(QueuedMail.profile_id) == profile_id),
        Section("blocked_users", UserBlock, col(UserBlock.blocker_id) == profile_id),
    ]


def list_moderation_sections(profile_id: UUID) -> list[Section]:
    is_reported = col(Report.target_owner_id) == profile_id
    is_audit_subject = col(AuditDetail.account_id) == profile_id
    audit_entry_ids = sa.union(
        select(AuditEntry.id).where(AuditEntry.actor_id == profile_id).correlate(None),
        select(AuditDetail.entry_id).where(is_audit_subject),
    )
    is_audit_party = col(AuditEntry.id).in_(audit_entry_ids)
    return [
        Section("reports_filed", Report, col(Report.reporter_id) == profile_id),
        Section("reports_received", Report, is_reported, ["reporter_id", "comment"]),
        Section("admin_actions", AuditEntry, is_audit_party, ["actor_id"]),
        Section("admin_action_details", AuditDetail, is_audit_subject),
    ]


def list_chat_sections(profile_id: UUID) -> list[Section]:
    is_participant = sa.or_(
        col(Conversation.initiator_id) == profile_id, col(Conversation.recipient_id) == profile_id
    )
    conversation_ids = select(Conversation.id).where(is_participant)
    return [
        Section("conversations", Conversation, is_participant),
        Section("messages", Message, col(Message.conversation_id).in_(conversation_ids)),
        Section("consultations", Consultation, col(Consultation.id).in_(conversation_ids)),
    ]


def list_vet_sections(profile_id: UUID) -> list[Section]:
    return [
        Section("vet_profiles", Vet, col(Vet.profile_id) == profile_id),
        Section("working_periods", WorkingPeriod, col(WorkingPeriod.vet_id) == profile_id),
        Section("slots", Slot, col(Slot.vet_id) == profile_id),
        Section("bookings", Booking, has_party(profile_id)),
    ]


def list_trade_sections(profile_id: UUID) -> list[Section]:
    is_seller = col(Lot.seller_id) == profile_id
    is_leader = col(Lot.leader_id) == profile_id
    deal_ids = select(Lot.id).where(is_seller | is_leader)
    buyer_columns = ["leader_id", "leader_max_uzs", "buyer_animal_id", "buyer_tag"]
    alias_columns = ["alias_key", "is_leader_aliased"]
    return [
        Section("shops", Seller, col(Seller.profile_id) == profile_id),
        Section("products", Product, col(Product.seller_id) == profile_id, ["search_text"]),
        Section("orders", Order, build_party_condition(profile_id)),
        Section("lots_listed", Lot, is_seller, [*buyer_columns, *alias_columns]),
        Section("lots_led", Lot, is_leader, ["animal_id", *alias_columns]),
        Section("bids", Bid, col(Bid.bidder_id) == profile_id),
        Section("deal_decisions", DealDecision, col(DealDecision.lot_id).in_(deal_ids)),
    ]


def list_sections(profile_id: UUID) -> list[Section]:
    return [
        *list_account_sections(profile_id),
        *list_farm_sections(profile_id),
        *list_chat_sections(profile_id),
        *list_vet_sections(profile_id),
        *list_trade_sections(profile_id),
        *list_moderation_sections(profile_id),
    ]
