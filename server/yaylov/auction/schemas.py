from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID, uuid4

from pydantic import AliasChoices, Field, model_validator

from yaylov.auction.models import LotStatus, UnsoldCause
from yaylov.core.pagination import Page
from yaylov.core.schemas import ApiModel, Instant, PositiveMoneyUzs, Region, constrain_text
from yaylov.farm.schemas import AnimalProfile
from yaylov.health.schemas import AnimalHistory
from yaylov.realtime.schemas import ClientMessage, ServerEvent


class LotScope(StrEnum):
    LIVE = "live"
    MY_BIDS = "myBids"
    MY_LOTS = "myLots"


class LotCreate(ApiModel):
    id: UUID
    animal_id: UUID
    start_price_uzs: PositiveMoneyUzs
    step_uzs: PositiveMoneyUzs
    ends_at: Instant
    description: Annotated[str, constrain_text(1000, min_length=0)] | None = None


class BidCreate(ApiModel):
    id: UUID
    # Omit it to bid the minimum that `maxBidUzs` needs.
    amount_uzs: PositiveMoneyUzs | None = None
    max_bid_uzs: PositiveMoneyUzs | None = None

    @model_validator(mode="after")
    def validate_amounts(self) -> Self:
        if self.amount_uzs is None and self.max_bid_uzs is None:
            raise ValueError("amountUzs or maxBidUzs is required")
        if self.amount_uzs and self.max_bid_uzs and self.max_bid_uzs < self.amount_uzs:
            raise ValueError("maxBidUzs must be at least amountUzs")
        return self


class LotState(ApiModel):
    """The public fields that change. Of two states of a lot, the higher `version` is newer."""

    version: int
    status: LotStatus
    current_price_uzs: int
    minimum_bid_uzs: int
    # The leader's profile id; for a vet, a shop or a lot's seller, their `myAlias` of this lot.
    leader_id: UUID | None = Field(validation_alias=AliasChoices("leaderId", "public_leader_id"))
    bid_count: int
    ends_at: datetime
    is_extended: bool
    seller_confirmed: bool
    buyer_confirmed: bool


class LotTerms(LotState):
    id: UUID
    seller_id: UUID | None
    animal_id: UUID | None
    region: Region | None
    start_price_uzs: int
    step_uzs: int
    confirm_by: datetime | None
    unsold_cause: UnsoldCause | None


class LotSummary(LotTerms):
    animal: AnimalProfile
    has_my_bid: bool
    # The caller leads when `leaderId` is this or their profile id.
    my_alias: UUID


class LotPage(Page[LotSummary]):
    pass


class DealCounts(ApiModel):
    completed_deal_count: int
    abandoned_deal_count: int


class LotParty(DealCounts):
    name: str | None
    # Set only for the other party of a deal that is open or sold.
    phone: str | None


class LotDeal(ApiModel):
    """Shown to the seller and the winner only."""

    # Null once that account is deleted.
    counterparty: LotParty | None
    # Both are set for the buyer of a sold lot. The tag differs if the buyer already used it.
    buyer_animal_id: UUID | None
    buyer_tag: str | None


class LotBid(ApiModel):
    number: int
    amount_uzs: int
    placed_at: datetime
    # Stands for the bidder within this lot: 1 is whoever bid first.
    bidder_number: int
    is_mine: bool
    # Disclosed for the caller's own bids only.
    is_automatic: bool


class LotBidPage(Page[LotBid]):
    pass


class LotResponse(LotSummary):
    description: str | None
    seller: LotParty | None
    # Null once the lot is sold or unsold.
    history: AnimalHistory | None
    # The latest few, newest first. GET /lots/{id}/bids has them all.
    bids: list[LotBid]
    # Set for the leader while their maximum is above the price.
    my_max_bid_uzs: int | None
    deal: LotDeal | None


class LotConversation(ApiModel):
    id: UUID


class JoinMessage(ClientMessage):
    """Subscribes to the lot; answered with its current state."""

    type: Literal["join"]
    lot_id: UUID


class LeaveMessage(ClientMessage):
    type: Literal["leave"]
    lot_id: UUID


class BidMessage(ClientMessage, BidCreate):
    type: Literal["bid"]
    lot_id: UUID
    id: UUID = Field(default_factory=uuid4)


class LotUpdatedEvent(ServerEvent, LotState):
    type: Literal["lot.updated"] = "lot.updated"
    lot_id: UUID
