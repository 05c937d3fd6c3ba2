from yaylov.admin.commands import grant_admin, revoke_admin
from yaylov.admin.router import router
from yaylov.domain import Domain

DOMAIN = Domain(routers=[router], commands=[grant_admin, revoke_admin])
