from yaylov.consultations.jobs import JOBS
from yaylov.consultations.router import router
from yaylov.consultations.service import can_vet_see_photo
from yaylov.domain import Domain

DOMAIN = Domain(routers=[router], jobs=JOBS, photo_access_rules=[can_vet_see_photo])
