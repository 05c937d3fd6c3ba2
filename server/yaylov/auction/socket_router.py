from yaylov.auction.bid_queue import BidQueue
from yaylov.auction.bidding import create_bid_request, record_bid_attempt
from yaylov.auction.events import create_lot_event, get_lot_topic
from yaylov.auction.queries import get_visible_lot
from yaylov.auction.schemas import BidMessage, JoinMessage, LeaveMessage, LotUpdatedEvent
from yaylov.core.errors import NotFoundError
from yaylov.realtime.routing import SocketContext, SocketRouter

socket_router = SocketRouter(events=[LotUpdatedEvent])
bid_queue = BidQueue()


@socket_router.handle(JoinMessage)
async def join_lot(context: SocketContext, message: JoinMessage) -> LotUpdatedEvent:
    topic = get_lot_topic(message.lot_id)
    context.subscribe(topic)
    try:
        lot = await get_visible_lot(context.session, message.lot_id, context.profile_id)
    except NotFoundError:
        context.unsubscribe(topic)
        raise
    return create_lot_event(lot)


@socket_router.handle(LeaveMessage)
async def leave_lot(context: SocketContext, message: LeaveMessage) -> None:
    context.unsubscribe(get_lot_topic(message.lot_id))


@socket_router.handle(BidMessage)
async def place_bid(context: SocketContext, message: BidMessage) -> LotUpdatedEvent:
    record_bid_attempt(context.app_context, context.profile_id)
    request = create_bid_request(message.lot_id, context.profile_id, message, context.now)
    return await bid_queue.submit_bid(context.app_context, message.lot_id, request)
