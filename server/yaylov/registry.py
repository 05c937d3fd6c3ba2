"""The list of domains. Importing it also imports every table and error class."""

from yaylov.accounts import domain as accounts
from yaylov.farm import domain as farm
from yaylov.health import domain as health
from yaylov.photos import domain as photos
from yaylov.reference import domain as reference
from yaylov.sync import domain as sync

DOMAINS = (
    accounts.DOMAIN,
    photos.DOMAIN,
    sync.DOMAIN,
    farm.DOMAIN,
    reference.DOMAIN,
    health.DOMAIN,
)
