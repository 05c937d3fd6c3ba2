from yaylov.sync.entity import SyncEntity
from yaylov.vets.models import VetContact
from yaylov.vets.schemas import VetContactFields

VET_CONTACT = SyncEntity(name="vetContact", model=VetContact, fields_schema=VetContactFields)
