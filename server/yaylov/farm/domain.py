from yaylov.domain import Domain
from yaylov.farm.entities import ANIMAL, GROUP

DOMAIN = Domain(sync_entities=[GROUP, ANIMAL])
