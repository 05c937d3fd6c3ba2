from yaylov.domain import Domain
from yaylov.farm.entities import ANIMAL, GROUP
from yaylov.farm.events.entities import BREEDING, DAILY_YIELD, FLOCK_CHANGE, WEIGHING

DOMAIN = Domain(sync_entities=[GROUP, ANIMAL, WEIGHING, FLOCK_CHANGE, BREEDING, DAILY_YIELD])
