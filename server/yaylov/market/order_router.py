from uuid import UUID

from fastapi import APIRouter

from yaylov.accounts.dependencies import CurrentProfile
from yaylov.core.dependencies import NowDep, SessionDep
from yaylov.core.pagination import PageParamsDep
from yaylov.market import conversations, order_queries, orders
from yaylov.market.models import OrderAction
from yaylov.market.order_states import OrderRole
from yaylov.market.schemas import (
    MarketConversationResponse,
    OrderCreate,
    OrderDecline,
    OrderOverview,
    OrderPage,
    OrderResponse,
    OrderStage,
)

order_router = APIRouter(prefix="/orders", tags=["orders"])


@order_router.post("", status_code=201)
async def place_order(
    body: OrderCreate, session: SessionDep, profile: CurrentProfile, now: NowDep
) -> OrderResponse:
    await orders.place_order(session, profile.id, body, now)
    return await order_queries.get_order_response(session, body.id, profile.id, now)


@order_router.get("")
async def list_orders(
    session: SessionDep,
    profile: CurrentProfile,
    params: PageParamsDep,
    now: NowDep,
    *,
    role: OrderRole = OrderRole.BUYER,
    stage: OrderStage | None = None,
) -> OrderPage:
    return await order_queries.list_orders(session, profile.id, params, now, role=role, stage=stage)


@order_router.get("/overview")
async def get_order_overview(session: SessionDep, profile: CurrentProfile) -> OrderOverview:
    return await order_queries.get_order_overview(session, profile.id)


@order_router.get("/{id}")
async def get_order(
    id: UUID, session: SessionDep, profile: CurrentProfile, now: NowDep
) -> OrderResponse:
    return await order_queries.get_order_response(session, id, profile.id, now)


@order_router.post("/{id}/accept")
async def accept_order(
    id: UUID, session: SessionDep, profile: CurrentProfile, now: NowDep
) -> OrderResponse:
    return await orders.perform_action(session, id, profile.id, OrderAction.ACCEPT, now)


@order_router.post("/{id}/ship")
async def ship_order(
    id: UUID, session: SessionDep, profile: CurrentProfile, now: NowDep
) -> OrderResponse:
    return await orders.perform_action(session, id, profile.id, OrderAction.SHIP, now)


@order_router.post("/{id}/receive")
async def receive_order(
    id: UUID, session: SessionDep, profile: CurrentProfile, now: NowDep
) -> OrderResponse:
    return await orders.perform_action(session, id, profile.id, OrderAction.RECEIVE, now)


@order_router.post("/{id}/cancel")
async def cancel_order(
    id: UUID, session: SessionDep, profile: CurrentProfile, now: NowDep
) -> OrderResponse:
    return await orders.perform_action(session, id, profile.id, OrderAction.CANCEL, now)


@order_router.post("/{id}/decline")
async def decline_order(
    id: UUID, body: OrderDecline, session: SessionDep, profile: CurrentProfile, now: NowDep
) -> OrderResponse:
    return await orders.perform_action(
        session, id, profile.id, OrderAction.DECLINE, now, decline_reason=body.reason
    )


@order_router.post("/{id}/conversation")
async def open_order_conversation(
    id: UUID, session: SessionDep, profile: CurrentProfile, now: NowDep
) -> MarketConversationResponse:
    return await conversations.open_order_conversation(session, id, profile.id, now)
