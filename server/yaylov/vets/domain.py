from yaylov.domain import Domain
from yaylov.vets.router import directory_router, own_profile_router

DOMAIN = Domain(routers=[directory_router, own_profile_router])
