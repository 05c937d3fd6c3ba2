from yaylov.domain import Domain
from yaylov.health.entities import FEEDING_PLAN, HEALTH_RECORD, VACCINATION
from yaylov.health.schemas import AnimalHistory, VetEntry

DOMAIN = Domain(
    sync_entities=[HEALTH_RECORD, VACCINATION, FEEDING_PLAN],
    openapi_schemas=[AnimalHistory, VetEntry],
)
