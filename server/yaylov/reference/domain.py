from yaylov.domain import Domain
from yaylov.reference.commands import load_reference
from yaylov.reference.router import router

DOMAIN = Domain(routers=[router], commands=[load_reference])
