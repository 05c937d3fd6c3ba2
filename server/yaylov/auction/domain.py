from sqlmodel import col

from yaylov.auction.animals import can_view_lot_photo
from yaylov.auction.jobs import JOBS
from yaylov.auction.models import Lot
from yaylov.auction.router import router
from yaylov.auction.socket_router import socket_router
from yaylov.auction.takedown import close_lots_of_removed_animals
from yaylov.domain import Domain
from yaylov.farm.entities import ANIMAL
from yaylov.moderation.models import ReportTargetType
from yaylov.moderation.service import ReportTarget
from yaylov.sync.entity import AfterWriteHook

DOMAIN = Domain(
    routers=[router],
    socket_routers=[socket_router],
    jobs=JOBS,
    after_write_hooks=[AfterWriteHook(ANIMAL, close_lots_of_removed_animals)],
    photo_access_rules=[can_view_lot_photo],
    report_targets=[ReportTarget(ReportTargetType.LOT, col(Lot.id), col(Lot.seller_id))],
)
