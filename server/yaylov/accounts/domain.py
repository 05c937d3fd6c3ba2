from yaylov.accounts.jobs import JOBS
from yaylov.accounts.router import auth_router, profile_router
from yaylov.domain import Domain

DOMAIN = Domain(routers=[profile_router], public_routers=[auth_router], jobs=JOBS)
