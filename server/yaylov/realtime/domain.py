from yaylov.domain import Domain
from yaylov.realtime.listener import run_listener
from yaylov.realtime.router import router

DOMAIN = Domain(public_routers=[router], lifespans=[run_listener])
