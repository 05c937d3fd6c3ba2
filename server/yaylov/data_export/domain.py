from yaylov.data_export.router import router
from yaylov.domain import Domain

DOMAIN = Domain(routers=[router])
