from yaylov.domain import Domain
from yaylov.sync.commands import rotate_sync_epoch
from yaylov.sync.router import router

DOMAIN = Domain(routers=[router], commands=[rotate_sync_epoch])
