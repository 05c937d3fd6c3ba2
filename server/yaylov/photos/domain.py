from yaylov.domain import Domain
from yaylov.photos.router import router

DOMAIN = Domain(routers=[router])
