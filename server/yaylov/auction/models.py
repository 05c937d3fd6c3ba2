from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4, uuid5

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, col

from yaylov.auction.rules import BiddingState
from yaylov.core.database import TableModel, create_enum_type
from yaylov.core.schemas import Region


class LotStatus(StrEnum):
    LIVE = "live"
    # Bidding is over and the two parties have yet to confirm the handover.
    ENDED = "ended"
    SOLD = "sold"
    UNSOLD = "unsold"


class UnsoldCause(StrEnum):
    NO_BIDS = "no_bids"
    WITHDRAWN = "withdrawn"
    ANIMAL_UNAVAILABLE = "animal_unavailable"
    SELLER_DECLINED = "seller_declined"
    BUYER_DECLINED = "buyer_declined"
    NOT_CONFIRMED = "not_confirmed"
    HIDDEN = "hidden"
    ACCOUNT_CLOSED = "account_closed"


OPEN_STATUSES = (LotStatus.LIVE, LotStatus.ENDED)
IS_OPEN_SQL = "status IN ('live', 'ended')"


def create_status_index(status: LotStatus, *column_names: str) -> sa.Index:
    return sa.Index(None, *column_names, postgresql_where=sa.text(f"status = '{status}'"))


class Lot(TableModel, table=True):
    """A closed lot outlives the accounts of its parties, without their ids."""

    __tablename__ = "lot"
    __table_args__ = (
        sa.Index(
            "uq_lot_open_animal_id", "animal_id", unique=True, postgresql_where=sa.text(IS_OPEN_SQL)
        ),
        sa.Index(None, "seller_id", "created_at", "id"),
        sa.Index(None, "created_at"),
        create_status_index(LotStatus.LIVE, "ends_at", "id"),
        create_status_index(LotStatus.ENDED, "confirm_by"),
        sa.CheckConstraint(
            "step_uzs > 0 AND current_price_uzs >= start_price_uzs", name="price_range"
        ),
        sa.CheckConstraint("leader_id <> seller_id", name="distinct_parties"),
        sa.CheckConstraint(
            f"NOT {IS_OPEN_SQL} OR num_nulls(seller_id, animal_id) = 0", name="open_seller"
        ),
        sa.CheckConstraint(
            f"NOT {IS_OPEN_SQL} OR (leader_id IS NULL) = (bid_count = 0)", name="open_leader"
        ),
        sa.CheckConstraint(f"({IS_OPEN_SQL}) = (animal_snapshot IS NULL)", name="closed_snapshot"),
        sa.CheckConstraint("(status = 'unsold') = (unsold_cause IS NOT NULL)", name="unsold_cause"),
        sa.CheckConstraint(
            "(status = 'sold') = (seller_confirmed AND buyer_confirmed)", name="sold_confirmations"
        ),
    )

    id: UUID = Field(primary_key=True)
    seller_id: UUID | None = Field(foreign_key="profile.id", ondelete="SET NULL")
    animal_id: UUID | None = Field(foreign_key="animal.id", ondelete="SET NULL", index=True)
    # The `AnimalProfile` at closing, so that the seller's later edits stay private.
    animal_snapshot: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    region: Region | None = Field(sa_type=create_enum_type(Region))
    description: str | None
    start_price_uzs: int = Field(sa_type=sa.BigInteger)
    step_uzs: int = Field(sa_type=sa.BigInteger)
    current_price_uzs: int = Field(sa_type=sa.BigInteger)
    leader_id: UUID | None = Field(
        default=None, foreign_key="profile.id", ondelete="SET NULL", index=True
    )
    # Set when a public directory would resolve `leader_id` to a name.
    is_leader_aliased: bool = Field(default=False, sa_column_kwargs={"server_default": sa.false()})
    # Secret: with it, an alias could be matched against the ids of a directory.
    alias_key: UUID = Field(
        default_factory=uuid4, sa_column_kwargs={"server_default": sa.func.gen_random_uuid()}
    )
    # Secret: only the leader may read it.
    leader_max_uzs: int = Field(default=0, sa_type=sa.BigInteger)
    bid_count: int = 0
    # Grows with every change that `lot.updated` announces.
    version: int = 1
    status: LotStatus = Field(default=LotStatus.LIVE, sa_type=create_enum_type(LotStatus))
    unsold_cause: UnsoldCause | None = Field(default=None, sa_type=create_enum_type(UnsoldCause))
    is_hidden: bool = False
    created_at: datetime
    ends_at: datetime
    is_extended: bool = False
    confirm_by: datetime | None = None
    is_reminder_sent: bool = False
    seller_confirmed: bool = False
    buyer_confirmed: bool = False
    is_abandoned_by_seller: bool = False
    is_abandoned_by_buyer: bool = False
    # The buyer's copy of the animal, and the tag that it received.
    buyer_animal_id: UUID | None = None
    buyer_tag: str | None = None

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_STATUSES

    @property
    def bidding_state(self) -> BiddingState:
        return BiddingState(
            seller_id=self.seller_id,
            step_uzs=self.step_uzs,
            current_price_uzs=self.current_price_uzs,
            leader_id=self.leader_id,
            leader_max_uzs=self.leader_max_uzs,
            ends_at=self.ends_at,
        )

    @property
    def minimum_bid_uzs(self) -> int:
        return self.bidding_state.minimum_bid_uzs

    @property
    def public_leader_id(self) -> UUID | None:
        if self.leader_id and self.is_leader_aliased:
            return self.derive_alias(self.leader_id)
        return self.leader_id

    def derive_alias(self, profile_id: UUID) -> UUID:
        return uuid5(self.alias_key, str(profile_id))

    def is_deal_party(self, profile_id: UUID) -> bool:
        """Whether bidding ended with a winner, and `profile_id` is the winner or the seller."""
        return self.confirm_by is not None and profile_id in (self.seller_id, self.leader_id)

    def get_counterparty_id(self, profile_id: UUID) -> UUID | None:
        return self.leader_id if profile_id == self.seller_id else self.seller_id


def build_status_condition(*statuses: LotStatus) -> sa.ColumnElement[bool]:
    """Inline the values, so that a prepared statement can use the partial indexes."""
    return col(Lot.status).in_([sa.literal_column(f"'{status}'") for status in statuses])


class Bid(TableModel, table=True):
    """Append-only."""

    __tablename__ = "bid"
    __table_args__ = (
        sa.UniqueConstraint("lot_id", "number"),
        sa.Index(None, "bidder_id", "lot_id"),
    )

    id: UUID = Field(primary_key=True)
    lot_id: UUID = Field(foreign_key="lot.id", ondelete="CASCADE")
    bidder_id: UUID | None = Field(foreign_key="profile.id", ondelete="SET NULL")
    # The position in the public history; null when the leader only changed their maximum.
    number: int | None
    amount_uzs: int = Field(sa_type=sa.BigInteger)
    max_bid_uzs: int | None = Field(sa_type=sa.BigInteger)
    # Whether the server chose `amount_uzs` on behalf of a maximum bid.
    is_automatic: bool
    placed_at: datetime


class DealDecision(TableModel, table=True):
    """Append-only: each party confirms or declines the handover once."""

    __tablename__ = "deal_decision"

    lot_id: UUID = Field(primary_key=True, foreign_key="lot.id", ondelete="CASCADE")
    is_seller: bool = Field(primary_key=True)
    is_confirmed: bool
    decided_at: datetime
