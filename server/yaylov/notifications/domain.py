from yaylov.domain import Domain
from yaylov.notifications.jobs import JOBS
from yaylov.notifications.router import inbox_router, settings_router
from yaylov.notifications.schemas import NotificationNewEvent
from yaylov.realtime.routing import SocketRouter

DOMAIN = Domain(
    routers=[inbox_router, settings_router],
    socket_routers=[SocketRouter(events=[NotificationNewEvent])],
    jobs=JOBS,
)
