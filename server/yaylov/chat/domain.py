from yaylov.chat.queries import can_view_chat_photo
from yaylov.chat.router import block_router, conversation_router, message_router
from yaylov.chat.schemas import ConversationUpdatedEvent, MessageNewEvent
from yaylov.domain import Domain
from yaylov.realtime.routing import SocketRouter

DOMAIN = Domain(
    routers=[conversation_router, message_router, block_router],
    socket_routers=[SocketRouter(events=[MessageNewEvent, ConversationUpdatedEvent])],
    photo_access_rules=[can_view_chat_photo],
)
