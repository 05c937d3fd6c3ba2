from yaylov.bookings import router, slot_router
from yaylov.bookings.jobs import JOBS
from yaylov.bookings.queries import can_vet_see_photo
from yaylov.domain import Domain

DOMAIN = Domain(
    routers=[slot_router.router, router.router], jobs=JOBS, photo_access_rules=[can_vet_see_photo]
)
