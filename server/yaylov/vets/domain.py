from yaylov.domain import Domain
from yaylov.vets.entities import VET_CONTACT
from yaylov.vets.router import directory_router, own_profile_router

DOMAIN = Domain(routers=[directory_router, own_profile_router], sync_entities=[VET_CONTACT])
